import { useState, type ReactElement } from 'react';
import { LocationNotice } from '@/components/location/LocationNotice';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import type { PlaceType } from '@/constants/place-types';
import { useCurrentPosition } from '@/hooks/location/use-current-position';
import { usePlaces } from '@/hooks/places/use-places';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useLocale } from '@/hooks/use-locale';
import { useSheetItem } from '@/hooks/use-sheet-item';
import type { ListedPlace } from '@/utils/places';
import { PlaceListTitle } from './PlaceListTitle';
import { PlaceMap } from './PlaceMap';
import { PlaceRow } from './PlaceRow';
import { PlaceSheet } from './PlaceSheet';

interface PlaceFinderProps {
  type: PlaceType;
  initialOpen24h?: boolean;
}

export function PlaceFinder({ type, initialOpen24h = false }: PlaceFinderProps): ReactElement {
  const { t } = useLocale();
  const location = useCurrentPosition();
  const { position } = location;
  const sheet = useSheetItem<ListedPlace>();
  const [open24h, setOpen24h] = useState(initialOpen24h);
  const [areaText, setAreaText] = useState('');
  const area = useDebouncedValue(areaText.trim());

  const hasOpen24hFilter = type === 'pharmacy';
  const hasAreaSearch = !position && (location.status !== 'locating' || areaText !== '');
  const filter = { type, open24h: hasOpen24hFilter && open24h, area: hasAreaSearch ? area : '' };
  const placesQuery = usePlaces(filter, location);
  const places = placesQuery.data?.items ?? [];
  // An empty map under the search field would push the list's message off the screen.
  const hasMap = !hasAreaSearch || places.length > 0;

  function refreshPlaces(): Promise<unknown> {
    if (position) {
      location.requestPosition();
    }
    return placesQuery.refetch();
  }

  const emptyState = (
    <StateMessage
      icon="search-off"
      title={t('places.emptyTitle')}
      message={filter.area ? t('places.emptyAreaMessage') : t('places.emptyMessage')}
    />
  );
  const header = (
    <>
      <LocationNotice location={location} explanation={t('places.locationExplanation')} />
      {hasAreaSearch && (
        <SearchField label={t('places.searchByArea')} value={areaText} onChangeText={setAreaText} />
      )}
      {hasMap && (
        <PlaceMap
          places={places}
          position={position}
          selectedPlace={sheet.isOpen ? sheet.item : null}
          onSelect={sheet.open}
        />
      )}
      <PlaceListTitle
        title={position ? t('places.nearestFirst') : t('places.sortedByName')}
        open24hToggle={hasOpen24hFilter ? { isOn: open24h, onChange: setOpen24h } : undefined}
      />
      <QueryView query={placesQuery} emptyState={emptyState}>
        {() => null}
      </QueryView>
    </>
  );

  return (
    <>
      <RowList
        header={header}
        items={places}
        query={{ ...placesQuery, refetch: refreshPlaces }}
        getKey={(place) => place.id}
        renderRow={(place) => <PlaceRow place={place} onPress={() => sheet.open(place)} />}
      />
      {sheet.item && <PlaceSheet place={sheet.item} isOpen={sheet.isOpen} onClose={sheet.close} />}
    </>
  );
}
