import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { RecordCard } from '@/components/ui/RecordCard';
import { VISA_ICONS } from '@/constants/visa-icons';
import { useRecordValidity } from '@/hooks/identity/use-record-validity';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';

export function VisaCard({ visa }: { visa: Schema<'Visa'> }): ReactElement {
  const { t, language, formatDate } = useLocale();
  const { status, tone, expiryText } = useRecordValidity(visa.status, visa.expiry);
  return (
    <RecordCard
      icon={VISA_ICONS[visa.type]}
      title={visa.holderName[language]}
      subtitle={joinDetails(t(`visas.types.${visa.type}`), expiryText)}
      statusLabel={t(`visas.statuses.${status}`)}
      tone={tone}
    >
      <DetailRow isReference label={t('visas.fileNumber')} value={visa.number} />
      <DetailRow label={t('common.expiryDate')} value={formatDate(visa.expiry)} />
    </RecordCard>
  );
}
