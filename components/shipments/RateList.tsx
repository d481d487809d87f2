import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

export function RateList({ rates }: { rates: Schema<'ShippingRate'>[] }): ReactElement {
  const { t, language, formatAmount } = useLocale();
  useAnnouncement(
    rates.map((rate) => `${rate.serviceName[language]} ${formatAmount(rate.priceFils)}`).join('. '),
  );
  if (rates.length === 0) {
    return <Notice tone="warning" message={t('shipments.noRates')} />;
  }
  return (
    <RowGroup>
      {rates.map(({ serviceName, deliveryDayCount, priceFils }) => (
        <ListRow
          key={serviceName.en}
          icon="local-shipping"
          title={serviceName[language]}
          subtitle={t('shipments.deliveryDays', { count: deliveryDayCount })}
          trailing={<Typography weight="bold">{formatAmount(priceFils)}</Typography>}
        />
      ))}
    </RowGroup>
  );
}
