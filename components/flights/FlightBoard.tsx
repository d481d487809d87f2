import { useState, type ReactElement } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { FLIGHT_DIRECTIONS, FLIGHT_ICONS } from '@/constants/flights';
import { useFlights } from '@/hooks/flights/use-flights';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { FlightList } from './FlightList';

interface DirectionProps {
  direction: Schema<'FlightDirection'>;
  onDirectionChange: (direction: Schema<'FlightDirection'>) => void;
}

function FlightResults({
  direction,
  onDirectionChange,
  searchText,
}: DirectionProps & { searchText: string }): ReactElement {
  const { t } = useLocale();
  const flightsQuery = useFlights(direction, searchText);
  const otherDirection = direction === 'arrival' ? 'departure' : 'arrival';
  const emptyState = (
    <StateMessage
      icon="search-off"
      title={t('flights.emptyTitle')}
      message={t('flights.emptyMessage')}
      button={{
        label: t(`flights.searchIn.${otherDirection}`),
        variant: 'secondary',
        onPress: () => onDirectionChange(otherDirection),
      }}
    />
  );
  return (
    <QueryView query={flightsQuery} emptyState={emptyState}>
      {({ items }) => <FlightList flights={items} onRefresh={flightsQuery.refetch} />}
    </QueryView>
  );
}

export function FlightBoard({
  initialSearchText,
  ...directionProps
}: DirectionProps & { initialSearchText: string }): ReactElement {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState(initialSearchText);
  const { direction, onDirectionChange } = directionProps;
  return (
    <>
      <SegmentedControl
        label={t('flights.title')}
        options={FLIGHT_DIRECTIONS.map((value) => ({
          value,
          label: t(`flights.directions.${value}`),
          icon: FLIGHT_ICONS[value],
        }))}
        value={direction}
        onChange={onDirectionChange}
      />
      <SearchField label={t('flights.search')} value={searchText} onChangeText={setSearchText} />
      <FlightResults key={direction} searchText={searchText} {...directionProps} />
    </>
  );
}
