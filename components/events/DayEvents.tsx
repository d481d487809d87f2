import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { EVENT_ICONS } from '@/constants/event-icons';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';
import { formatEventHours } from '@/utils/city-events';

interface DayEventsProps {
  date: string;
  events: Schema<'CityEvent'>[];
}

export function DayEvents({ date, events }: DayEventsProps): ReactElement {
  const { t, language, formatTime } = useLocale();

  function renderEvent(event: Schema<'CityEvent'>): ReactElement {
    const { id, name, category, venue, endDate, priceFils } = event;
    const subtitleLines = [
      formatEventHours(event, formatTime),
      joinDetails(venue[language], endDate > date && t('events.until', { endDate })),
    ];
    return (
      <ListRow
        key={id}
        icon={EVENT_ICONS[category]}
        title={name[language]}
        subtitle={subtitleLines.join('\n')}
        trailing={priceFils === 0 && <Badge tone="success" label={t('common.free')} />}
        onPress={() => router.navigate({ pathname: '/events/[id]', params: { id, date } })}
      />
    );
  }

  return (
    <RowGroup>
      {events.map(renderEvent)}
      {events.length === 0 && (
        <ListRow
          icon="event-busy"
          title={t('events.emptyTitle')}
          subtitle={t('events.emptyMessage')}
        />
      )}
    </RowGroup>
  );
}
