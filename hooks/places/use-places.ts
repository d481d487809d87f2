import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { PlaceType } from '@/constants/place-types';
import { useDependencies } from '@/context/dependencies';
import { TRANSIENT_QUERY } from '@/services/query-client';
import { lastPlacesStore, saveLastPlaces, type PlaceListKey } from '@/stores/last-places-store';
import { matchesName } from '@/utils/name-search';
import { sortPlaces, type ListedPlace } from '@/utils/places';
import type { CurrentPosition } from '../location/use-current-position';
import { useLocale } from '../use-locale';
import { usePaginatedQuery } from '../use-paginated-query';

interface PlaceFilter {
  type: PlaceType;
  open24h: boolean;
  area: string;
}

type PlacesQuery = Omit<UseInfiniteQueryResult, 'data'> & {
  data: { items: ListedPlace[] } | undefined;
};

/** Rounds to about 100 m: the server needs no more, and GPS noise then causes few new requests. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

/**
 * Positions and area texts are unbounded, so the query is transient. Until it has data, as when
 * offline, the list's latest stored results stand in.
 */
export function usePlaces(filter: PlaceFilter, { status, position }: CurrentPosition): PlacesQuery {
  const { client } = useDependencies();
  const { language } = useLocale();
  const listKey: PlaceListKey = filter.open24h ? `${filter.type}:open24h` : filter.type;
  const lastResults = useStore(lastPlacesStore, (lists) => lists[listKey]);

  const ordering = position
    ? { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) }
    : { language };
  const query = usePaginatedQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['get', '/places', filter, ordering],
    fetchPage: (cursor, signal) =>
      client.GET('/places', { params: { query: { ...filter, ...ordering, cursor } }, signal }),
    enabled: status !== 'locating',
  });
  const { data, dataUpdatedAt } = query;

  useEffect(() => {
    if (data && data.items.length > 0) {
      saveLastPlaces(listKey, data.items, dataUpdatedAt);
    }
  }, [listKey, data, dataUpdatedAt]);

  const storedMatches = lastResults?.items.filter((place) => matchesName(place.area, filter.area));
  // No stored match does not show that the area has no places, so it is not an empty result.
  const places = data?.items ?? (storedMatches?.length ? storedMatches : undefined);
  return {
    ...query,
    data: places && { items: sortPlaces(places, position, language) },
    dataUpdatedAt: data ? dataUpdatedAt : (lastResults?.updatedAt ?? 0),
  };
}
