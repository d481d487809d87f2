import { hash } from 'node:crypto';
import type { Database } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import type { Place, PlaceType } from './schemas.js';

const INSERT_BATCH_SIZE = 500;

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

/** Replaces the stored places of `type` atomically. Of two places with one id, the first is kept. */
export async function replacePlaces(
  database: Database,
  type: PlaceType,
  places: Place[],
): Promise<void> {
  const listChecksum = hash('sha256', JSON.stringify(places));
  if (listChecksum === (await findListChecksum(database, type))) {
    return;
  }
  const rows = places.map(({ name, area, ...columns }) => ({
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
    for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_BATCH_SIZE) {
      const batch = rows.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
      await transaction.insertInto('places').ignore().values(batch).execute();
    }
  });
}
