import type { ReactElement } from 'react';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { SECOND_MS } from '@/constants/time';
import { useUpcomingPrayerDays } from '@/hooks/prayer-times/use-prayer-days';
import { useLocale } from '@/hooks/use-locale';
import { useNowMs } from '@/hooks/use-now';
import { formatCountdown } from '@/utils/format-number';
import { findNextPrayer } from '@/utils/prayer-times';

export function NextPrayerCard(): ReactElement | null {
  const { t } = useLocale();
  const nowMs = useNowMs(SECOND_MS);
  const nextPrayer = findNextPrayer(useUpcomingPrayerDays({ shouldFetch: true }), nowMs);

  if (!nextPrayer) {
    return null;
  }
  const countdown = formatCountdown(Date.parse(nextPrayer.startsAt) - nowMs);
  return (
    <HighlightCard
      icon="mosque"
      label={t('prayerTimes.nextPrayer')}
      value={t('prayerTimes.nameAndTime', {
        name: t(`prayerTimes.names.${nextPrayer.name}`),
        startsAt: nextPrayer.startsAt,
      })}
      detail={t('prayerTimes.countdown', { countdown })}
    />
  );
}
