import type { DB } from '../../database/tables.generated.js';
import { runTransaction } from '../../database/transaction.js';
import { assignInsertedValues } from '../../database/upsert.js';
import type { Dependencies } from '../../dependencies.js';
import type { AgencyGateway } from '../../gateway/agency-gateway.js';
import type { AgencyId } from '../../schemas/agencies.js';
import { groupBy } from '../../utils/group-by.js';
import { deriveRecordId } from '../../utils/record-id.js';

/** The tables that hold each verified user's copy of an agency's records about them. */
export const IDENTITY_RECORD_TABLES = ['visas', 'tenancyContracts', 'licences'] as const;
type RecordTable = (typeof IDENTITY_RECORD_TABLES)[number];

type FetchedRow<Table extends RecordTable> = Omit<DB[Table], 'userId' | 'id' | 'updatedAt'> & {
  subjectId: string;
};

export interface IdentityRecordSource<Table extends RecordTable = RecordTable> {
  table: Table;
  agency: AgencyId;
  /** Returns the records of all `subjectIds` from one gateway call. */
  fetchRows(agencyGateway: AgencyGateway, subjectIds: string[]): Promise<FetchedRow<Table>[]>;
}

export function getIdentityRecordId(source: IdentityRecordSource, number: string): string {
  return deriveRecordId(source.table, source.agency, number);
}

/**
 * Replaces the stored records of the users behind `subjectIds`. Rejects with `agency_unavailable`
 * during an outage, which leaves the stored rows unchanged.
 */
export async function refreshIdentityRecords(
  { database, agencyGateway, clock }: Dependencies,
  source: IdentityRecordSource,
  subjectIds: string[],
): Promise<void> {
  if (subjectIds.length === 0) {
    return;
  }
  const startedAt = clock.now();
  const fetchedRows = await source.fetchRows(agencyGateway, subjectIds);
  const rowsBySubjectId = groupBy(fetchedRows, (row): string | null => row.subjectId);

  await runTransaction(database, async (transaction) => {
    // The owners are read under a lock, because an ID can move during the gateway call.
    const owners = await transaction
      .selectFrom('users')
      .select(['id', 'subjectId'])
      .where('subjectId', 'in', subjectIds)
      .forUpdate()
      .execute();
    if (owners.length === 0) {
      return;
    }
    const userIds = owners.map((owner) => owner.id);
    const rows = owners.flatMap((owner) =>
      (rowsBySubjectId.get(owner.subjectId) ?? []).map(({ subjectId, ...columns }) => ({
        ...columns,
        userId: owner.id,
        id: getIdentityRecordId(source, columns.number),
        updatedAt: startedAt,
      })),
    );

    // A row that a payment or another refresh wrote after startedAt is newer, and is kept.
    await transaction
      .deleteFrom(source.table)
      .where('userId', 'in', userIds)
      .where('updatedAt', '<=', startedAt)
      .execute();
    if (rows.length > 0) {
      await transaction
        .insertInto(source.table)
        .values(rows)
        .onDuplicateKeyUpdate(assignInsertedValues(['id']))
        .execute();
    }
  });
}
