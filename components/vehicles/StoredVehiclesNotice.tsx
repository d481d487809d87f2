import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

/** During an outage the API answers with stored vehicles, so the query itself has no error. */
export function StoredVehiclesNotice({
  list,
}: {
  list: Schema<'VehicleList'>;
}): ReactElement | null {
  const { t, formatRecentTime } = useLocale();
  const [oldestUpdate] = list.items.map((vehicle) => vehicle.updatedAt).sort();
  if (list.unavailableAgencies.length === 0 || !oldestUpdate) {
    return null;
  }
  const message = t('states.lastUpdated', {
    reason: t('states.unavailable'),
    time: formatRecentTime(oldestUpdate),
  });
  return <Notice tone="warning" icon="cloud-off" message={message} />;
}
