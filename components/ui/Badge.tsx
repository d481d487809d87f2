import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Typography } from './Typography';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('rounded-full px-2.5 py-0.5', `bg-${TONES[tone].background}`)}>
      <Typography variant="caption" weight="semibold" color={TONES[tone].foreground}>
        {label}
      </Typography>
    </View>
  );
}
