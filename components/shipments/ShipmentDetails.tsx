import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Timeline } from '@/components/ui/Timeline';
import type { Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';
import { joinDetails } from '@/utils/characters';

const STATUS_STYLES: Record<Schema<'Shipment'>['status'], { icon: IconName; tone: Tone }> = {
  in_transit: { icon: 'flight', tone: 'info' },
  held_at_customs: { icon: 'inventory-2', tone: 'warning' },
  out_for_delivery: { icon: 'local-shipping', tone: 'info' },
  delivered: { icon: 'check', tone: 'success' },
};

export function ShipmentDetails({ shipment }: { shipment: Schema<'Shipment'> }): ReactElement {
  const { t, language, formatDateTime } = useLocale();
  const { trackingNumber, status, origin, destination, events } = shipment;
  const { icon, tone } = STATUS_STYLES[status];
  const statusName = t(`shipments.statuses.${status}`);
  const entries = events.map(({ description, location, occurredAt }) => ({
    title: description[language],
    detail: joinDetails(location[language], formatDateTime(occurredAt)),
  }));
  useAnnouncement(statusName);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={icon}
          tone={tone}
          title={statusName}
          subtitle={t('shipments.route', {
            origin: origin[language],
            destination: destination[language],
          })}
        />
        <DetailRow isReference label={t('shipments.trackingNumber')} value={trackingNumber} />
      </RowGroup>
      <Timeline entries={entries} tone={tone} />
    </>
  );
}
