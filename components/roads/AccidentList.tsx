import type { ReactElement } from 'react';
import { MapCard } from '@/components/map/MapCard';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowList } from '@/components/ui/RowList';
import { StateMessage } from '@/components/ui/StateMessage';
import { Typography } from '@/components/ui/Typography';
import { useAccidentSubscription } from '@/hooks/roads/use-accident-subscription';
import { useDayTitle } from '@/hooks/use-day-title';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import type { MapPin } from '@/types/map';
import { createMapRegion } from '@/utils/coordinates';
import { AccidentAlertsRow } from './AccidentAlertsRow';

const TONE_BY_SEVERITY = { minor: 'info', moderate: 'warning', major: 'danger' } as const;

function AccidentRow({ accident }: { accident: Schema<'Accident'> }): ReactElement {
  const { t, language, formatTime } = useLocale();
  const tone = TONE_BY_SEVERITY[accident.severity];
  return (
    <ListRow
      icon="car-crash"
      tone={tone}
      title={accident.location[language]}
      subtitle={accident.description[language]}
      trailing={
        <>
          <Typography variant="caption" color="textMuted">
            {formatTime(accident.reportedAt)}
          </Typography>
          <Badge tone={tone} label={t(`roads.severities.${accident.severity}`)} />
        </>
      }
    />
  );
}

interface AccidentListProps {
  accidents: Schema<'Accident'>[];
  onRefresh: () => Promise<unknown>;
}

export function AccidentList({ accidents, onRefresh }: AccidentListProps): ReactElement {
  const { t, language } = useLocale();
  const getDayTitle = useDayTitle();
  const { isSubscribed } = useAccidentSubscription();
  const pins = accidents.map<MapPin>((accident) => ({
    ...accident,
    label: accident.location[language],
    icon: 'car-crash',
  }));

  return (
    <RowList
      items={accidents}
      query={{ refetch: onRefresh }}
      getKey={({ id }) => id}
      getSectionTitle={({ reportedAt }) => getDayTitle(reportedAt)}
      renderRow={(accident) => <AccidentRow accident={accident} />}
      header={
        <>
          <Card>
            <AccidentAlertsRow />
          </Card>
          {isSubscribed && <PushPermissionNotice />}
          {pins.length > 0 ? (
            <MapCard region={createMapRegion(pins)} pins={pins} />
          ) : (
            <StateMessage icon="check-circle" tone="success" title={t('roads.noAccidents')} />
          )}
        </>
      }
    />
  );
}
