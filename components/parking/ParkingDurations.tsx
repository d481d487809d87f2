import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { useParkingCheckout } from '@/hooks/parking/use-parking-checkout';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

const MINUTES_PER_HOUR = 60;

interface ParkingDurationsProps {
  prices: Schema<'ParkingPrices'>;
  defaultOption: Schema<'ParkingOption'>;
  onQuoted: (canRemind: boolean) => void;
}

export function ParkingDurations({
  prices,
  defaultOption,
  onQuoted,
}: ParkingDurationsProps): ReactElement {
  const { t, formatAmount, formatRecentTime } = useLocale();
  const { emirate, plate, zone, paidUntil, options } = prices;
  const [selectedMinutes, setSelectedMinutes] = useState(defaultOption.minutes);
  const { minutes, amountFils, endsAt } =
    options.find((option) => option.minutes === selectedMinutes) ?? defaultOption;
  const checkoutAction = useParkingCheckout({ emirate, plate, zone, minutes }, onQuoted);

  function formatMinutes(count: number): string {
    return count % MINUTES_PER_HOUR === 0
      ? t('parking.hours', { count: count / MINUTES_PER_HOUR })
      : t('common.minutes', { count });
  }

  return (
    <>
      <SegmentedControl
        label={t('parking.duration')}
        options={options.map((option) => ({
          value: option.minutes,
          label: formatMinutes(option.minutes),
        }))}
        value={minutes}
        onChange={setSelectedMinutes}
      />
      <RowGroup>
        <DetailRow
          label={t('parking.starts')}
          value={paidUntil ? formatRecentTime(paidUntil) : t('common.now')}
        />
        <DetailRow label={t('parking.ends')} value={formatRecentTime(endsAt)} />
        <DetailRow label={t('parking.price')} value={formatAmount(amountFils)} />
      </RowGroup>
      <Typography variant="caption" color="textMuted">
        {t('parking.freeHoursNote')}
      </Typography>
      <ActionButton label={t('parking.checkout', { amountFils })} action={checkoutAction} />
    </>
  );
}
