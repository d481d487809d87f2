import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AddToCalendarButton } from '@/components/device-calendar/AddToCalendarButton';
import { Badge } from '@/components/ui/Badge';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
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
  const { tw } = useTheme();
  const { t, language, formatDate } = useLocale();
  const { number, court, status, nextHearing } = courtCase;
  const tone = STATUS_TONES[status];
  const statusName = t(`courtCases.statuses.${status}`);
  const eventTitle = createLocalizedText((locale) => locale.t('courtCases.eventTitle', { number }));
  useAnnouncement(joinDetails(court[language], statusName));

  return (
    <RowGroup>
      <ListRow
        icon="gavel"
        tone={tone}
        title={court[language]}
        trailing={<Badge tone={tone} label={statusName} />}
      />
      <DetailRow isReference label={t('courtCases.number')} value={number} />
      <DetailRow
        label={t('courtCases.nextHearing')}
        value={nextHearing ? formatDate(nextHearing, 'EEEE d MMM yyyy') : t('courtCases.noHearing')}
      />
      {nextHearing !== null && (
        <View style={tw('p-3.5')}>
          <AddToCalendarButton
            event={{ date: nextHearing, title: eventTitle, location: court[language] }}
          />
        </View>
      )}
    </RowGroup>
  );
}
