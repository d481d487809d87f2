import type { Language } from '../../schemas/common.js';
import type { Place } from './schemas.js';

const COLLATORS = { ar: new Intl.Collator('ar'), en: new Intl.Collator('en') };

/** The id orders places of one name. A tab collates before any character of a name. */
function getSortKey(place: Place, language: Language): string {
  return `${place.name[language]}\t${place.id}`;
}

export function sortByName(places: Place[], language: Language): Place[] {
  return places
    .map((place) => ({ place, sortKey: getSortKey(place, language) }))
    .sort((first, second) => COLLATORS[language].compare(first.sortKey, second.sortKey))
    .map(({ place }) => place);
}

/** The cursor holds the sort key, so it stays valid when a sync removes `lastPlace`. */
export function createCursor(lastPlace: Place, language: Language): string {
  return Buffer.from(getSortKey(lastPlace, language)).toString('base64url');
}

/** Finds the cursor's position by binary search. */
export function listPlacesAfterCursor(
  sortedPlaces: Place[],
  cursor: string,
  language: Language,
): Place[] {
  const cursorKey = Buffer.from(cursor, 'base64url').toString();
  let lowIndex = 0;
  let highIndex = sortedPlaces.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleKey = getSortKey(sortedPlaces[middleIndex] as Place, language);
    if (COLLATORS[language].compare(middleKey, cursorKey) > 0) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return sortedPlaces.slice(lowIndex);
}
