import type { Dependencies } from '../../dependencies.js';
import { refreshIdentityRecords, type IdentityRecordSource } from '../identity/identity-records.js';
import { searchVisas } from './gateway.js';
import type { Visa } from './schemas.js';

export const VISA_SOURCE: IdentityRecordSource<'visas'> = {
  table: 'visas',
  agency: 'residency',
  async fetchRows(agencyGateway, subjectIds) {
    const { items } = await agencyGateway.call(searchVisas, { subjectIds });
    return items.map(({ holderName, ...columns }) => ({
      ...columns,
      holderNameAr: holderName.ar,
      holderNameEn: holderName.en,
    }));
  },
};

export async function listVisas(
  dependencies: Dependencies,
  userId: string,
  subjectId: string,
): Promise<Visa[]> {
  await refreshIdentityRecords(dependencies, VISA_SOURCE, [subjectId]);
  const rows = await dependencies.database
    .selectFrom('visas')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy((builder) => builder('status', '=', 'active'), 'desc')
    .orderBy('expiry')
    .orderBy('number')
    .execute();
  return rows.map((row) => ({
    ...row,
    holderName: { ar: row.holderNameAr, en: row.holderNameEn },
  }));
}
