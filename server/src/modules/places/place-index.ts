import { DEFAULT_PAGE_LIMIT, type Page } from '../../database/pagination.js';
import { normalizeSearchText } from '../../input/search-text.js';
import type { Language } from '../../schemas/common.js';
import type { Coordinates } from '../../schemas/coordinates.js';
import { sortByDistance } from '../../utils/distance.js';
import { KdTree } from './kd-tree.js';
import { createCursor, listPlacesAfterCursor, sortByName } from './name-order.js';
import type { Place, PlaceQuery } from './schemas.js';

const NEAREST_PLACE_COUNT = 50;

/** The places of one type, indexed in memory by position, name and area. */
export class PlaceIndex {
  private readonly tree: KdTree<Place>;
  private readonly sortedPlaces: Record<Language, Place[]>;
  private readonly areas: { englishName: string; searchText: string }[];

  constructor(places: Place[]) {
    this.tree = new KdTree(places);
    this.sortedPlaces = { ar: sortByName(places, 'ar'), en: sortByName(places, 'en') };
    const distinctAreas = new Map(places.map(({ area }) => [area.en, area])).values();
    this.areas = [...distinctAreas].map(({ ar, en }) => ({
      englishName: en,
      searchText: normalizeSearchText(`${ar} ${en}`),
    }));
  }

  findPlaces(query: PlaceQuery): Page<Place> {
    const { lat, lng } = query;
    return lat === undefined || lng === undefined
      ? this.findPageByName(query)
      : { items: this.findNearest({ lat, lng }, query), nextCursor: null };
  }

  private findNearest(origin: Coordinates, query: PlaceQuery): Place[] {
    if (!query.area && !query.open24h) {
      return this.tree.findNearest(origin, NEAREST_PLACE_COUNT);
    }
    const matches = sortByDistance(this.filterPlaces(this.sortedPlaces.en, query), origin);
    return query.open24h ? matches : matches.slice(0, NEAREST_PLACE_COUNT);
  }

  private findPageByName(query: PlaceQuery): Page<Place> {
    const { language = 'en', cursor, limit = DEFAULT_PAGE_LIMIT } = query;
    const pageSize = query.open24h ? Infinity : limit;
    const sortedPlaces = this.sortedPlaces[language];
    const places = cursor ? listPlacesAfterCursor(sortedPlaces, cursor, language) : sortedPlaces;
    const matches = this.filterPlaces(places, query, pageSize + 1);
    const lastPlace = matches.length > pageSize ? matches[pageSize - 1] : undefined;
    return {
      items: matches.slice(0, pageSize),
      nextCursor: lastPlace ? createCursor(lastPlace, language) : null,
    };
  }

  /** Stops at `maxCount` matches, so that a page costs the same however many places follow it. */
  private filterPlaces(places: Place[], query: PlaceQuery, maxCount = Infinity): Place[] {
    const areaNames = this.findAreaNames(query.area ?? '');
    if (areaNames.size === 0) {
      return [];
    }
    const matches: Place[] = [];
    for (const place of places) {
      if (areaNames.has(place.area.en) && (place.open24h || !query.open24h)) {
        matches.push(place);
      }
      if (matches.length === maxCount) {
        break;
      }
    }
    return matches;
  }

  private findAreaNames(text: string): Set<string> {
    const normalizedText = normalizeSearchText(text);
    const areas = this.areas.filter(({ searchText }) => searchText.includes(normalizedText));
    return new Set(areas.map(({ englishName }) => englishName));
  }
}
