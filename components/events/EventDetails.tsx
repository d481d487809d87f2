import type { ReactElement } from 'react';
import { MapCard } from '@/components/map/MapCard';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { EVENT_ICONS } from '@/constants/event-icons';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { formatEventHours } from '@/utils/city-events';
import { createMapRegion } from '@/utils/coordinates';

export function EventDetails({ event }: { event: Schema<'CityEvent'> }): ReactElement {
  const { t, language, formatDate, formatTime, formatAmount } = useLocale();
  const { openDirections } = useExternalApps();
  const { id, lat, lng, category, startDate, endDate, priceFils } = event;
  const icon = EVENT_ICONS[category];
  const venueName = event.venue[language];
  const dateText =
    startDate === endDate
      ? formatDate(startDate, 'EEEE d MMMM yyyy')
      : t('events.dateRange', { startDate, endDate });

  return (
    <>
      <HighlightCard
        icon={icon}
        label={t(`events.categories.${category}`)}
        value={event.name[language]}
        detail={event.summary[language]}
      />
      <RowGroup>
        <DetailRow label={t('common.date')} value={dateText} />
        <DetailRow label={t('common.time')} value={formatEventHours(event, formatTime)} />
        <DetailRow
          label={t('events.entry')}
          value={priceFils === 0 ? t('common.free') : formatAmount(priceFils)}
        />
      </RowGroup>
      <SectionTitle
        title={venueName}
        trailing={
          <Button
            variant="link"
            icon="directions"
            label={t('common.route')}
            onPress={() => openDirections(event)}
          />
        }
      />
      <MapCard
        region={createMapRegion([event])}
        pins={[{ id, lat, lng, icon, label: venueName }]}
      />
    </>
  );
}
