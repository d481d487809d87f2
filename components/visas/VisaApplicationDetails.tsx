import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { RecordCard } from '@/components/ui/RecordCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Timeline } from '@/components/ui/Timeline';
import { APPLICATION_STATUS_TONES } from '@/constants/record-status';
import { VISA_ICONS } from '@/constants/visa-icons';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

export function VisaApplicationDetails({
  application: { number, type, status, history },
}: {
  application: Schema<'VisaApplication'>;
}): ReactElement {
  const { t, formatDateTime } = useLocale();
  const tone = APPLICATION_STATUS_TONES[status];
  const isFinal = status === 'issued' || status === 'rejected';
  const entries = history.map((step) => ({
    title: t(`visas.tracking.statuses.${step.status}`),
    detail: formatDateTime(step.occurredAt),
  }));

  return (
    <>
      <RecordCard
        icon={VISA_ICONS[type]}
        title={t(`visas.types.${type}`)}
        statusLabel={t(`visas.tracking.statuses.${status}`)}
        tone={tone}
      >
        <DetailRow isReference label={t('visas.fileNumber')} value={number} />
      </RecordCard>
      <SectionTitle title={t('visas.tracking.progress')} />
      <Timeline entries={entries} tone={tone} />
      {!isFinal && <Notice icon="notifications-none" message={t('visas.tracking.willNotify')} />}
    </>
  );
}
