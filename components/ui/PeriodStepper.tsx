import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface PeriodStepperProps {
  title: string;
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
}

/** The name of a day or month, between buttons for the previous and the next one. */
export function PeriodStepper({
  title,
  subtitle,
  previousLabel,
  nextLabel,
  onStep,
}: PeriodStepperProps): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(title);
  return (
    <View style={tw('flex-row items-center')}>
      <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <View style={tw('flex-1')}>
        <Typography variant="section" role="heading" className="text-center">
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="textMuted" className="text-center">
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <IconButton icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}
