import { hash } from 'node:crypto';
import { insertRows } from '../../database/batches.js';
import type { Database } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import type { Place, PlaceType } from './schemas.js';

/** The checksum changes whenever the stored places of `type` do. */
export async function findListChecksum(
  database: Database,
  type: PlaceType,
): Promise<string | null> {
  const row = await database
    .selectFrom('places')
    .select('listChecksum')
    .where('type', '=', type)
    .limit(1)
    .executeTakeFirst();
  return row?.listChecksum ?? null;
}

export async function listPlaces(database: Database, type: PlaceType): Promise<Place[]> {
  const rows = await database
    .selectFrom('places')
    .select(['id', 'nameAr', 'nameEn', 'areaAr', 'areaEn', 'lat', 'lng', 'open24h', 'phone'])
    .where('type', '=', type)
    .execute();
  return rows.map(({ nameAr, nameEn, areaAr, areaEn, ...columns }) => ({
    type,
    name: { ar: nameAr, en: nameEn },
    area: { ar: areaAr, en: areaEn },
    ...columns,
  }));
}

/** Replaces the stored places of `type` atomically. Of two places with one id, the last is kept. */
export async function replacePlaces(
  database: Database,
  type: PlaceType,
  places: Place[],
): Promise<void> {
  const listChecksum = hash('sha256', JSON.stringify(places));
  if (listChecksum === (await findListChecksum(database, type))) {
    return;
  }
  const placesById = new Map(places.map((place) => [place.id, place]));
  const rows = [...placesById.values()].map(({ name, area, ...columns }) => ({
    nameAr: name.ar,
    nameEn: name.en,
    areaAr: area.ar,
    areaEn: area.en,
    ...columns,
    type,
    listChecksum,
  }));
  await runTransaction(database, async (transaction) => {
    await transaction.deleteFrom('places').where('type', '=', type).execute();
    await insertRows(transaction, 'places', rows);
  });
}
