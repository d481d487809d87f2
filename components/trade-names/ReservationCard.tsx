import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import type { Schema } from '@/types/api';

const STATUS_TONES: Record<Schema<'TradeNameStatus'> | 'expired', Tone> = {
  pending: 'warning',
  reserved: 'success',
  rejected: 'danger',
  expired: 'neutral',
};

export function ReservationCard({
  reservation,
}: {
  reservation: Schema<'TradeNameReservation'>;
}): ReactElement {
  const { t, language, formatDate } = useLocale();
  const today = useToday();
  const { nameAr, nameEn, number, activityName, reason, expiry } = reservation;
  const isReserved = reservation.status === 'reserved' && expiry !== null;
  const status = isReserved && expiry < today ? 'expired' : reservation.status;
  const [title, subtitle] = language === 'ar' ? [nameAr, nameEn] : [nameEn, nameAr];

  return (
    <RowGroup>
      <ListRow
        icon="storefront"
        tone={STATUS_TONES[status]}
        title={title}
        subtitle={subtitle}
        trailing={<Badge tone={STATUS_TONES[status]} label={t(`tradeNames.status.${status}`)} />}
      />
      <DetailRow isReference label={t('tradeNames.number')} value={number} />
      <DetailRow label={t('tradeNames.activity')} value={activityName[language]} />
      {isReserved && <DetailRow label={t('tradeNames.heldUntil')} value={formatDate(expiry)} />}
      {reason && <DetailRow label={t('tradeNames.reason')} value={reason[language]} />}
    </RowGroup>
  );
}
