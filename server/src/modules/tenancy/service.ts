import type { Dependencies } from '../../dependencies.js';
import { refreshIdentityRecords, type IdentityRecordSource } from '../identity/identity-records.js';
import { searchTenancyContracts } from './gateway.js';
import type { TenancyContract } from './schemas.js';

export const TENANCY_SOURCE: IdentityRecordSource<'tenancyContracts'> = {
  table: 'tenancyContracts',
  agency: 'land',
  async fetchRows(agencyGateway, subjectIds) {
    const { items } = await agencyGateway.call(searchTenancyContracts, { subjectIds });
    return items.map(({ property, start, end, ...columns }) => ({
      ...columns,
      propertyAr: property.ar,
      propertyEn: property.en,
      startDate: start,
      endDate: end,
    }));
  },
};

export async function listTenancyContracts(
  dependencies: Dependencies,
  userId: string,
  subjectId: string,
): Promise<TenancyContract[]> {
  await refreshIdentityRecords(dependencies, TENANCY_SOURCE, [subjectId]);
  const rows = await dependencies.database
    .selectFrom('tenancyContracts')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy((builder) => builder('status', '=', 'expired'))
    .orderBy('endDate')
    .orderBy('number')
    .execute();
  return rows.map((row) => ({
    ...row,
    property: { ar: row.propertyAr, en: row.propertyEn },
    start: row.startDate,
    end: row.endDate,
  }));
}
