import type { ReactElement } from 'react';
import { MapCard } from '@/components/map/MapCard';
import { PLACE_TYPE_ICONS } from '@/constants/place-types';
import { useLocale } from '@/hooks/use-locale';
import type { Coordinates } from '@/types/map';
import { createFinderRegion, type ListedPlace } from '@/utils/places';

const MAX_PIN_COUNT = 50;

interface PlaceMapProps {
  places: ListedPlace[];
  position: Coordinates | null;
  selectedPlace: ListedPlace | null;
  onSelect: (place: ListedPlace) => void;
}

export function PlaceMap({
  places,
  position,
  selectedPlace,
  onSelect,
}: PlaceMapProps): ReactElement {
  const { language } = useLocale();
  const pinnedPlaces = places.filter(
    (place, index) => index < MAX_PIN_COUNT || place.id === selectedPlace?.id,
  );

  return (
    <MapCard
      region={createFinderRegion(selectedPlace ? [selectedPlace] : pinnedPlaces, position)}
      userPosition={position}
      pins={pinnedPlaces.map((place) => ({
        ...place,
        label: place.name[language],
        icon: PLACE_TYPE_ICONS[place.type],
        isSelected: place.id === selectedPlace?.id,
        onPress: () => onSelect(place),
      }))}
    />
  );
}
