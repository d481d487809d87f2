import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { LocalizedText } from '@/types/api';

interface DaySelectorProps {
  date: string;
  hijriDate: LocalizedText | undefined;
  onStep: (dayCount: number) => void;
}

export function DaySelector({ date, hijriDate, onStep }: DaySelectorProps): ReactElement {
  const { tw } = useTheme();
  const { t, language, formatDate } = useLocale();
  return (
    <View style={tw('flex-row items-center')}>
      <IconButton
        icon="chevron-left"
        label={t('prayerTimes.previousDay')}
        onPress={() => onStep(-1)}
      />
      <View accessible aria-live="polite" style={tw('flex-1')}>
        <Typography variant="section" className="text-center">
          {formatDate(date, 'EEEE d MMMM')}
        </Typography>
        <Typography variant="caption" color="textMuted" className="text-center">
          {hijriDate?.[language]}
        </Typography>
      </View>
      <IconButton icon="chevron-right" label={t('prayerTimes.nextDay')} onPress={() => onStep(1)} />
    </View>
  );
}
