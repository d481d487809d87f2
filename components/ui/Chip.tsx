import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
  /** When defined, the chip is one option of a radio group. */
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  accessibilityLabel,
  isSelected,
}: ChipProps): ReactElement {
  const { tw } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="max-w-full justify-center py-1"
    >
      <View
        style={tw(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3',
          isSelected ? 'bg-primary' : 'bg-surfaceSunken',
        )}
      >
        {icon && <Icon name={icon} size={17} color={color} />}
        <Typography variant="caption" weight="semibold" color={color} className="shrink">
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
