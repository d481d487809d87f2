import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';

interface IconBubbleProps {
  name: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconBubble({ name, tone = 'primary', isLarge }: IconBubbleProps): ReactElement {
  const { tw } = useTheme();
  const { foreground, background } = TONES[tone];
  const shape = isLarge ? 'h-18 w-18 rounded-full' : 'h-10 w-10 rounded-control';
  return (
    <View style={tw('items-center justify-center', shape, `bg-${background}`)}>
      <Icon name={name} size={isLarge ? 38 : 22} color={foreground} />
    </View>
  );
}
