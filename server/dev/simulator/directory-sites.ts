import type { Static } from 'typebox';
import type { DirectorySite } from '../../src/modules/directory/schemas.js';
import type { LocalizedText } from '../../src/schemas/common.js';
import { AREAS, getSeededPointNear } from './areas.js';
import { getSeededInteger, getSeededItem } from './random.js';

/** `phone` is not a valid landline, since its subscriber number starts with 0. */
export function createDirectorySite(id: string, name: LocalizedText): Static<typeof DirectorySite> {
  const area = getSeededItem(`${id}:area`, AREAS);
  return {
    id,
    name,
    area: { id: area.id, name: area.name },
    phone: `+971 4 000 ${getSeededInteger(`${id}:phone`, 1000, 9999)}`,
    ...getSeededPointNear(id, area),
  };
}

/** Repeats `items` endlessly, so that consecutive indexes give every filter value a result. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}
