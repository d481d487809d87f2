import type { ReactElement } from 'react';
import { AddToCalendarButton } from '@/components/device-calendar/AddToCalendarButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { RecordCard } from '@/components/ui/RecordCard';
import type { Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocale } from '@/hooks/use-locale';
import { createLocalizedText } from '@/services/locale';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';

const STATUS_TONES: Record<Schema<'CourtCase'>['status'], Tone> = {
  registered: 'info',
  in_progress: 'info',
  adjourned: 'warning',
  judgment_issued: 'primary',
  closed: 'neutral',
};

export function CourtCaseCard({ courtCase }: { courtCase: Schema<'CourtCase'> }): ReactElement {
  const { t, language, formatDate } = useLocale();
  const { number, court, status, nextHearing } = courtCase;
  const statusLabel = t(`courtCases.statuses.${status}`);
  const eventTitle = createLocalizedText((locale) => locale.t('courtCases.eventTitle', { number }));
  useAnnouncement(joinDetails(court[language], statusLabel));

  return (
    <RecordCard
      icon="gavel"
      title={court[language]}
      statusLabel={statusLabel}
      tone={STATUS_TONES[status]}
      footer={
        nextHearing && (
          <AddToCalendarButton
            event={{ date: nextHearing, title: eventTitle, location: court[language] }}
          />
        )
      }
    >
      <DetailRow isReference label={t('courtCases.number')} value={number} />
      <DetailRow
        label={t('courtCases.nextHearing')}
        value={nextHearing ? formatDate(nextHearing, 'EEEE d MMM yyyy') : t('courtCases.noHearing')}
      />
    </RecordCard>
  );
}
