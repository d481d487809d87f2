import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { DEFAULT_PAGE_LIMIT, type Page } from '../../database/pagination.js';
import { matchesSearchQuery } from '../../input/search-text.js';
import type { Language, LocalizedText } from '../../schemas/common.js';
import type { Coordinates } from '../../schemas/coordinates.js';
import { createCursor, listPlacesAfterCursor, sortByName } from './name-order.js';
import type { Place, PlaceQuery } from './schemas.js';

const NEAREST_PLACE_COUNT = 50;

/** The places of one type, indexed in memory by position and by name. */
export class PlaceIndex {
  private readonly spatialIndex: KDBush;
  private readonly sortedPlaces: Record<Language, Place[]>;
  private readonly areas: LocalizedText[];

  constructor(private readonly places: Place[]) {
    this.spatialIndex = new KDBush(places.length);
    places.forEach(({ lng, lat }) => this.spatialIndex.add(lng, lat));
    this.spatialIndex.finish();
    this.sortedPlaces = { ar: sortByName(places, 'ar'), en: sortByName(places, 'en') };
    this.areas = [...new Map(places.map(({ area }) => [area.en, area])).values()];
  }

  findPlaces(query: PlaceQuery): Page<Place> {
    const { lat, lng } = query;
    return lat === undefined || lng === undefined
      ? this.findPageByName(query)
      : { items: this.findNearest({ lat, lng }, query), nextCursor: null };
  }

  private findNearest({ lat, lng }: Coordinates, query: PlaceQuery): Place[] {
    const matchesQuery = this.createFilter(query);
    const getPlace = (index: number): Place => this.places[index] as Place;
    const maxCount = query.open24h ? Infinity : NEAREST_PLACE_COUNT;
    const indexes = around(this.spatialIndex, lng, lat, maxCount, Infinity, (index) =>
      matchesQuery(getPlace(index)),
    );
    return indexes.map(getPlace);
  }

  private findPageByName(query: PlaceQuery): Page<Place> {
    const { language = 'en', cursor, limit = DEFAULT_PAGE_LIMIT } = query;
    const matchesQuery = this.createFilter(query);
    const pageSize = query.open24h ? Infinity : limit;
    const sortedPlaces = this.sortedPlaces[language];
    const places = cursor ? listPlacesAfterCursor(sortedPlaces, cursor, language) : sortedPlaces;

    // The scan stops after the page, so its cost does not depend on how many places follow.
    const matches: Place[] = [];
    for (const place of places) {
      if (matchesQuery(place)) {
        matches.push(place);
      }
      if (matches.length > pageSize) {
        break;
      }
    }
    const lastPlace = matches.length > pageSize ? matches[pageSize - 1] : undefined;
    return {
      items: matches.slice(0, pageSize),
      nextCursor: lastPlace ? createCursor(lastPlace, language) : null,
    };
  }

  private createFilter({ area: areaText, open24h }: PlaceQuery): (place: Place) => boolean {
    const areas = this.areas.filter((area) => !areaText || matchesSearchQuery(areaText, [area]));
    const areaNames = new Set(areas.map(({ en }) => en));
    return (place) => areaNames.has(place.area.en) && (place.open24h || !open24h);
  }
}
