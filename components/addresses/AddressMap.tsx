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
      pins={addresses.map((address) => ({
        ...address,
        id: address.buildingCode,
        label: address.name[language],
        icon: 'apartment',
        onPress: () => onSelect(address),
      }))}
    />
  );
}
