import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { Schema } from '@/types/api';
import { countDoses } from '@/utils/doses';

interface PlanProgressProps {
  doses: Schema<'Dose'>[];
  isProminent?: boolean;
}

/** The count of given doses, above a bar with one segment for each dose. */
export function PlanProgress({ doses, isProminent }: PlanProgressProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const counts = { givenCount: countDoses(doses, 'given'), doseCount: doses.length };
  return (
    <View style={tw('gap-2')}>
      <Typography variant={isProminent ? 'section' : 'caption'}>
        {t('vaccinations.progress', counts)}
      </Typography>
      <View style={tw('h-2 flex-row gap-0.5 overflow-hidden rounded-full')}>
        {doses.map(({ id, status }) => (
          <View key={id} style={tw('flex-1', status === 'given' ? 'bg-success' : 'bg-border')} />
        ))}
      </View>
    </View>
  );
}
