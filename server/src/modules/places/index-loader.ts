import { createCache } from 'async-cache-dedupe';
import type { Database } from '../../database/database.js';
import { DAY_MS, SECOND_MS } from '../../utils/time.js';
import { PlaceIndex } from './place-index.js';
import { findListChecksum, listPlaces } from './repository.js';
import { PLACE_TYPES, type PlaceType } from './schemas.js';

interface IndexKey {
  type: PlaceType;
  listChecksum: string | null;
}

/**
 * Returns a function that gives the index of one type's stored places. Each call reads one row's
 * checksum, so a sync on any replica takes effect at once on all of them.
 */
export function createPlaceIndexLoader(
  database: Database,
): (type: PlaceType) => Promise<PlaceIndex> {
  const cache = createCache({
    ttl: DAY_MS / SECOND_MS,
    storage: { type: 'memory', options: { size: PLACE_TYPES.length } },
  }).define('load', async ({ type }: IndexKey) => new PlaceIndex(await listPlaces(database, type)));

  return async (type) => cache.load({ type, listChecksum: await findListChecksum(database, type) });
}
