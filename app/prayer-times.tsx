import { useState, type ReactElement } from 'react';
import { NextPrayerCard } from '@/components/prayer-times/NextPrayerCard';
import { PrayerTimetable } from '@/components/prayer-times/PrayerTimetable';
import { Button } from '@/components/ui/Button';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { usePrayerDay } from '@/hooks/prayer-times/use-prayer-days';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import { addDaysToDate } from '@/utils/city-date';

export default function PrayerTimesScreen(): ReactElement {
  const { t, language, formatDate } = useLocale();
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDaysToDate(useToday(), dayOffset);
  const dayQuery = usePrayerDay(date);

  return (
    <Screen
      title={t('prayerTimes.title')}
      onRefresh={dayQuery.refetch}
      headerTrailing={
        dayOffset !== 0 && (
          <Button variant="link" label={t('common.today')} onPress={() => setDayOffset(0)} />
        )
      }
    >
      <NextPrayerCard />
      <PeriodStepper
        title={formatDate(date, 'EEEE d MMMM')}
        subtitle={dayQuery.data?.hijriDate[language]}
        previousLabel={t('prayerTimes.previousDay')}
        nextLabel={t('prayerTimes.nextDay')}
        onStep={(step) => setDayOffset(dayOffset + step)}
      />
      <QueryView query={dayQuery}>{(day) => <PrayerTimetable day={day} />}</QueryView>
    </Screen>
  );
}
