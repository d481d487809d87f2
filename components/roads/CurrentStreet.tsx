import type { ReactElement } from 'react';
import { LocationNotice } from '@/components/location/LocationNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useCurrentPosition } from '@/hooks/location/use-current-position';
import { useNearestStreet } from '@/hooks/roads/use-streets';
import { useLocale } from '@/hooks/use-locale';
import type { Coordinates } from '@/types/map';
import { StreetCard } from './StreetCard';

function NearestStreet({ position }: { position: Coordinates }): ReactElement {
  const { t } = useLocale();
  const streetQuery = useNearestStreet(position);
  return (
    <QueryView query={streetQuery}>
      {({ street }) =>
        street ? <StreetCard street={street} /> : <Notice message={t('roads.noStreetNearby')} />
      }
    </QueryView>
  );
}

export function CurrentStreet(): ReactElement {
  const { t } = useLocale();
  const location = useCurrentPosition();
  const { position, requestPosition } = location;
  return (
    <>
      <SectionTitle
        title={t('roads.currentStreet')}
        trailing={
          position && (
            <IconButton
              icon="my-location"
              color="link"
              label={t('roads.updateLocation')}
              onPress={requestPosition}
            />
          )
        }
      />
      <LocationNotice location={location} explanation={t('roads.locationExplanation')} />
      {position && <NearestStreet position={position} />}
    </>
  );
}
