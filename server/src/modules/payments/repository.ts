import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.js';
import { selectPage, type Page, type PageQuery } from '../../database/pagination.js';
import type { PaymentItems, Payments } from '../../database/tables.generated.js';
import { ApiError } from '../../errors/api-error.js';
import type { AgencyId } from '../../schemas/agencies.js';
import type { Payment } from './schemas.js';

export type PaymentItemRow = Selectable<PaymentItems>;

interface StoredPayment extends Payment {
  /** Null once the user has deleted their account. */
  userId: string | null;
}

export async function listItemRows(
  database: Database,
  paymentIds: string[],
): Promise<PaymentItemRow[]> {
  if (paymentIds.length === 0) {
    return [];
  }
  return database
    .selectFrom('paymentItems')
    .selectAll()
    .where('paymentId', 'in', paymentIds)
    .orderBy('paymentId')
    .orderBy('itemIndex')
    .execute();
}

export function assemblePayment(
  row: Selectable<Payments>,
  itemRows: PaymentItemRow[],
): StoredPayment {
  const items = itemRows
    .filter((item) => item.paymentId === row.id)
    .map((item) => ({
      ...item,
      agency: item.agency as AgencyId,
      endsAt: item.endsAt?.toISOString() ?? null,
    }));
  return { ...row, items, createdAt: row.createdAt.toISOString() };
}

export async function findPayment(database: Database, id: string): Promise<StoredPayment | null> {
  const row = await database
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? assemblePayment(row, await listItemRows(database, [id])) : null;
}

export async function getUserPayment(
  database: Database,
  userId: string,
  id: string,
): Promise<Payment> {
  const payment = await findPayment(database, id);
  if (payment?.userId !== userId) {
    throw new ApiError('not_found', `The user has no payment ${id}`);
  }
  return payment;
}

export async function listUserPayments(
  database: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Payment>> {
  const query = database.selectFrom('payments').selectAll().where('userId', '=', userId);
  const { items: rows, nextCursor } = await selectPage(query, pageQuery);
  const paymentIds = rows.map((row) => row.id);
  const itemRows = await listItemRows(database, paymentIds);
  return { items: rows.map((row) => assemblePayment(row, itemRows)), nextCursor };
}
