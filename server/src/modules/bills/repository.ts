import { expressionBuilder, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Bills, DB } from '../../database/tables.generated.js';
import { assignIfNewerVersion } from '../../database/upsert.js';
import { deriveRecordId } from '../../utils/record-id.js';
import type { GatewayBill } from './gateway.js';

export type AccountKey = Pick<GatewayBill, 'provider' | 'accountNumber'>;

/** A bill is stored once, and joined to each user who has linked its account. */
export interface UserBill extends Selectable<Bills> {
  linkedAccountId: string;
  nickname: string;
  allowsPartial: boolean;
}

function getBillId(bill: GatewayBill): string {
  return deriveRecordId('bill', bill.provider, bill.agencyReference);
}

function matchAccounts(accounts: AccountKey[]): Expression<SqlBool> {
  const builder = expressionBuilder<DB, 'bills'>();
  return builder.or(
    accounts.map(({ provider, accountNumber }) => builder.and({ provider, accountNumber })),
  );
}

export function listUserBills(database: Database, userId: string): Promise<UserBill[]> {
  return database
    .selectFrom('linkedAccounts')
    .innerJoin('bills', (join) =>
      join
        .onRef('bills.provider', '=', 'linkedAccounts.provider')
        .onRef('bills.accountNumber', '=', 'linkedAccounts.accountNumber'),
    )
    .selectAll('bills')
    .select(['linkedAccounts.id as linkedAccountId', 'nickname', 'allowsPartial'])
    .where('userId', '=', userId)
    .orderBy('dueDate')
    .orderBy('linkedAccounts.id')
    .orderBy('bills.id')
    .execute();
}

/** Keeps the higher `version`, so a refresh that races a payment cannot restore an old balance. */
export async function storeBills(
  database: Database,
  bills: GatewayBill[],
  now: Date,
): Promise<void> {
  if (bills.length === 0) {
    return;
  }
  const rows = bills.map((bill) => ({
    ...bill,
    id: getBillId(bill),
    paidAt: bill.paidAt === null ? null : new Date(bill.paidAt),
    updatedAt: now,
  }));
  await database
    .insertInto('bills')
    // A fixed order keeps parallel refreshes from locking the same rows in opposite orders.
    .values(rows.toSorted((first, second) => first.id.localeCompare(second.id)))
    .onDuplicateKeyUpdate({
      updatedAt: now,
      ...assignIfNewerVersion([
        'amountBilledFils',
        'amountDueFils',
        'minPartialFils',
        'dueDate',
        'paidAt',
      ]),
    })
    .execute();
}

/** Deletes the bills of `accounts` that no gateway response has listed since `since`. */
export async function deleteUnconfirmedBills(
  database: Database,
  accounts: AccountKey[],
  since: Date,
): Promise<void> {
  await database
    .deleteFrom('bills')
    .where(matchAccounts(accounts))
    .where('updatedAt', '<', since)
    .execute();
}

/** Deletes the bills of those `accounts` that no user has linked. */
export async function deleteUnlinkedBills(
  database: Database,
  accounts: AccountKey[],
): Promise<void> {
  await database
    .deleteFrom('bills')
    .where(matchAccounts(accounts))
    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom('linkedAccounts')
            .select('userId')
            .whereRef('linkedAccounts.provider', '=', 'bills.provider')
            .whereRef('linkedAccounts.accountNumber', '=', 'bills.accountNumber'),
        ),
      ),
    )
    .execute();
}
