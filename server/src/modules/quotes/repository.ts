import type { Selectable } from 'kysely';
import { v7 as createUuid } from 'uuid';
import type { Database } from '../../database/database.js';
import type { Quotes } from '../../database/tables.generated.js';
import type { AgencyId } from '../../schemas/agencies.js';
import type { GatewayQuote } from './gateway.js';
import type { Quote, QuotedService } from './schemas.js';

export interface StoredQuote extends Selectable<Quotes> {
  agency: AgencyId;
}

interface NewQuote extends GatewayQuote, QuotedService {
  userId: string;
  subject: string;
  /** Identifies what is paid for, not the quote, so that all its quotes share one debt lock. */
  debtReference: string;
}

export async function storeQuote(database: Database, quote: NewQuote): Promise<Quote> {
  const id = createUuid();
  const { kind, agency, subject, amountFils, expiresAt } = quote;
  await database
    .insertInto('quotes')
    .values({ ...quote, id, expiresAt: new Date(expiresAt), isPaid: false })
    .execute();
  return { id, kind, agency, subject, amountFils, expiresAt };
}

export function listUserQuotes(
  database: Database,
  userId: string,
  ids: string[],
): Promise<StoredQuote[]> {
  return database
    .selectFrom('quotes')
    .selectAll()
    .where('id', 'in', ids)
    .where('userId', '=', userId)
    .$narrowType<{ agency: AgencyId }>()
    .execute();
}

export async function markQuotesPaid(database: Database, ids: string[]): Promise<void> {
  await database.updateTable('quotes').set({ isPaid: true }).where('id', 'in', ids).execute();
}
