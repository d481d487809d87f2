import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { RecordCard } from '@/components/ui/RecordCard';
import { Typography } from '@/components/ui/Typography';
import { APPLICATION_STATUS_TONES } from '@/constants/record-status';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

export function HousingApplicationCard({
  application: { id, type, status, submittedDate, amountFils, note },
}: {
  application: Schema<'HousingApplication'>;
}): ReactElement {
  const { t, language, formatAmount } = useLocale();
  return (
    <RecordCard
      icon="real-estate-agent"
      title={type[language]}
      subtitle={t('housingApplications.submitted', { submittedDate })}
      statusLabel={t(`housingApplications.statuses.${status}`)}
      tone={APPLICATION_STATUS_TONES[status]}
      footer={note && <Typography color="textMuted">{note[language]}</Typography>}
    >
      <DetailRow isReference label={t('housingApplications.number')} value={id} />
      {amountFils !== null && (
        <DetailRow label={t('common.amount')} value={formatAmount(amountFils)} />
      )}
    </RecordCard>
  );
}
