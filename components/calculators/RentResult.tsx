import type { ReactElement } from 'react';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocale } from '@/hooks/use-locale';
import type { RentIncrease } from '@/utils/rent-increase';

export function RentResult({ increase }: { increase: RentIncrease }): ReactElement {
  const { t, formatAmount } = useLocale();
  const { increaseFils, highestRentFils } = increase;
  const { increasePercent } = increase.band;
  const canIncrease = increasePercent > 0;
  const label = t('calculators.rent.highestRent');
  const value = formatAmount(highestRentFils);
  useAnnouncement(`${label}: ${value}`);

  return (
    <HighlightCard
      icon={canIncrease ? 'trending-up' : 'check-circle-outline'}
      tone={canIncrease ? 'primary' : 'success'}
      label={label}
      value={value}
      detail={
        canIncrease
          ? t('calculators.rent.increase', { increasePercent, increaseFils })
          : t('calculators.rent.noIncrease')
      }
    />
  );
}
