import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/icons';

/** These point along the reading direction, so Arabic mirrors them. */
const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-back',
  'arrow-forward',
  'chevron-left',
  'chevron-right',
  'login',
  'logout',
  'send',
  'undo',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const { direction } = useLocale();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <MaterialIcons name={name} size={size} color={colors[color]} />
    </View>
  );
}
