import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import type { AcceptedTradeName } from '@/hooks/trade-names/use-trade-name-form';
import { useLocale } from '@/hooks/use-locale';

export function ReservationTerms({
  acceptedName,
}: {
  acceptedName: AcceptedTradeName;
}): ReactElement {
  const { t, formatAmount } = useLocale();
  const { feeFils, holdDayCount } = acceptedName;
  return (
    <>
      <Notice tone="success" message={t('tradeNames.available')} />
      <RowGroup>
        <DetailRow label={t('tradeNames.fee')} value={formatAmount(feeFils)} />
        <DetailRow
          label={t('tradeNames.holdPeriod')}
          value={t('tradeNames.days', { count: holdDayCount })}
        />
      </RowGroup>
    </>
  );
}
