import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PLACE_TYPE_ICONS } from '@/constants/place-types';
import { useDistanceFormat } from '@/hooks/location/use-distance-format';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { joinDetails } from '@/utils/characters';
import type { ListedPlace } from '@/utils/places';

interface PlaceRowProps {
  place: ListedPlace;
  onPress: () => void;
}

export function PlaceRow({ place, onPress }: PlaceRowProps): ReactElement {
  const { t, language } = useLocale();
  const { openDirections } = useExternalApps();
  const formatDistance = useDistanceFormat();
  const isNarrow = useIsNarrowLayout();

  const routeLabel = t('places.routeTo', { name: place.name[language] });
  const routeButton = isNarrow ? (
    <IconButton icon="directions" label={routeLabel} onPress={() => openDirections(place)} />
  ) : (
    <Button
      isCompact
      variant="secondary"
      icon="directions"
      label={t('common.route')}
      accessibilityLabel={routeLabel}
      onPress={() => openDirections(place)}
    />
  );
  return (
    <ListRow
      icon={isNarrow ? undefined : PLACE_TYPE_ICONS[place.type]}
      title={place.name[language]}
      subtitle={joinDetails(
        place.distanceMeters === null ? place.area[language] : formatDistance(place.distanceMeters),
        place.open24h && t('places.open24h'),
      )}
      control={routeButton}
      onPress={onPress}
    />
  );
}
