import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AddressRows } from '@/components/addresses/AddressRows';
import { AddressSearchView } from '@/components/addresses/AddressSearchView';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowList } from '@/components/ui/RowList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ENDPOINT_ICONS } from '@/constants/journey-icons';
import { useAddressSearch } from '@/hooks/addresses/use-address-search';
import { useJourneyLocations } from '@/hooks/journeys/use-journey-locations';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { JourneyEndpoint } from '@/stores/journey-store';
import { matchesName } from '@/utils/name-search';

interface EndpointChoicesProps {
  searchText: string;
  onSelect: (endpoint: JourneyEndpoint) => void;
}

/** Lists the current location, and the stations, areas and addresses that match `searchText`. */
export function EndpointChoices({ searchText, onSelect }: EndpointChoicesProps): ReactElement {
  const { tw } = useTheme();
  const { t, language } = useLocale();
  const locationsQuery = useJourneyLocations();
  const addressQuery = useAddressSearch(searchText);

  const locations = (locationsQuery.data?.items ?? []).filter(({ name }) =>
    matchesName(name, searchText),
  );
  const hasLocationList = locationsQuery.data !== undefined;
  const hasAddresses = Boolean(addressQuery.data?.items.length);
  // An empty or failed address search is reported only when nothing else matches.
  const hasNoLocationMatch = hasLocationList && locations.length === 0;
  const showsAddressSearch = searchText !== '' && (hasAddresses || hasNoLocationMatch);

  const header = (
    <>
      <RowGroup>
        <ListRow
          icon={ENDPOINT_ICONS.current_location}
          title={t('journeys.currentLocation')}
          onPress={() => onSelect({ kind: 'current_location' })}
        />
      </RowGroup>
      <QueryView query={locationsQuery}>{() => null}</QueryView>
    </>
  );
  const addressResults = (
    <View style={tw('gap-3')}>
      {hasAddresses && <SectionTitle title={t('journeys.kinds.address')} />}
      <AddressSearchView query={addressQuery}>
        {(addresses) => (
          <AddressRows
            addresses={addresses}
            onSelect={({ name, lat, lng }) => onSelect({ kind: 'address', name, lat, lng })}
          />
        )}
      </AddressSearchView>
    </View>
  );

  return (
    <RowList
      items={locations}
      header={searchText === '' || !hasLocationList ? header : null}
      footer={showsAddressSearch ? addressResults : null}
      getKey={(location) => location.id}
      getSectionTitle={(location) => t(`journeys.kinds.${location.kind}`)}
      renderRow={(location) => (
        <ListRow
          icon={ENDPOINT_ICONS[location.kind]}
          title={location.name[language]}
          onPress={() => onSelect(location)}
        />
      )}
    />
  );
}
