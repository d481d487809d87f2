import type { ReactElement } from 'react';
import { MapCard } from '@/components/map/MapCard';
import { useLocale } from '@/hooks/use-locale';
import type { Coordinates, Pin, MapProps } from '@/types/map';
import { createMapRegion } from '@/utils/coordinates';

interface ViolationMapProps extends Pick<MapProps, 'onMapPress'> {
  location: Coordinates | undefined;
}

export function ViolationMap({ location, onMapPress }: ViolationMapProps): ReactElement {
  const { t } = useLocale();
  const pins: Pin[] = location
    ? [{ ...location, id: 'violation', icon: 'report', label: t('violations.pin') }]
    : [];
  return <MapCard region={createMapRegion(pins)} pins={pins} onMapPress={onMapPress} />;
}
