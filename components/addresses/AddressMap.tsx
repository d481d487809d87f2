import type { ReactElement } from 'react';
import { MapCard } from '@/components/map/MapCard';
import { useLocale } from '@/hooks/use-locale';
import { createMapRegion } from '@/utils/coordinates';
import type { AddressListProps } from './AddressRows';

export function AddressMap({ addresses, onSelect }: AddressListProps): ReactElement {
  const { language } = useLocale();
  return (
    <MapCard
      region={createMapRegion(addresses)}
      pins={addresses.map(({ buildingCode, name, lat, lng }) => ({
        id: buildingCode,
        label: name[language],
        icon: 'apartment',
        lat,
        lng,
      }))}
      onPinPress={(pinId) => {
        const address = addresses.find(({ buildingCode }) => buildingCode === pinId);
        if (address) {
          onSelect(address);
        }
      }}
    />
  );
}
