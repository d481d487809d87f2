import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { RecordCard } from '@/components/ui/RecordCard';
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
    <RecordCard
      icon="storefront"
      title={title}
      subtitle={subtitle}
      statusLabel={t(`tradeNames.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    >
      <DetailRow isReference label={t('tradeNames.number')} value={number} />
      <DetailRow label={t('tradeNames.activity')} value={activityName[language]} />
      {isReserved && <DetailRow label={t('tradeNames.heldUntil')} value={formatDate(expiry)} />}
      {reason && <DetailRow label={t('tradeNames.reason')} value={reason[language]} />}
    </RecordCard>
  );
}
