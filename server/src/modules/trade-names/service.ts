import type { NotNull } from 'kysely';
import type { Database } from '../../database/database.js';
import { selectPage, type Page, type PageQuery } from '../../database/pagination.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { storeQuote } from '../quotes/repository.js';
import { quoteTradeName } from './gateway.js';
import { getTradeNameKey, normalizeTradeNameRequest } from './normalize-request.js';
import {
  TRADE_NAME_SERVICE,
  type TradeNameCheck,
  type TradeNameRequest,
  type TradeNameReservation,
} from './schemas.js';

export async function checkTradeName(
  { database, agencyGateway, clock }: Dependencies,
  userId: string,
  typedRequest: TradeNameRequest,
): Promise<TradeNameCheck> {
  const request = normalizeTradeNameRequest(typedRequest);
  const { activity, quote, ...check } = await agencyGateway.call(quoteTradeName, request);
  if (!activity) {
    throw new ApiError('trade_activity_not_found', 'agency economy does not know activityCode');
  }
  if (!quote) {
    return { ...check, quote: null };
  }

  return runTransaction(database, async (transaction) => {
    const { nameAr, nameEn } = request;
    const storedQuote = await storeQuote(transaction, {
      ...quote,
      ...TRADE_NAME_SERVICE,
      userId,
      subject: `${nameEn} · ${nameAr}`,
      debtReference: getTradeNameKey(nameEn),
    });
    // The reservation has no number until the quote is paid, and is deleted with an unpaid quote.
    await transaction
      .insertInto('tradeNameReservations')
      .values({
        id: storedQuote.id,
        userId,
        nameAr,
        nameEn,
        activityCode: activity.code,
        activityNameAr: activity.name.ar,
        activityNameEn: activity.name.en,
        status: 'pending',
        createdAt: clock.now(),
      })
      .execute();
    return { ...check, quote: storedQuote };
  });
}

export async function listReservations(
  database: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<TradeNameReservation>> {
  const query = database
    .selectFrom('tradeNameReservations')
    .selectAll()
    .where('userId', '=', userId)
    .where('number', 'is not', null)
    .$narrowType<{ number: NotNull }>();
  const { items: rows, nextCursor } = await selectPage(query, pageQuery);
  const items = rows.map(({ reasonAr, reasonEn, ...row }) => ({
    ...row,
    activityName: { ar: row.activityNameAr, en: row.activityNameEn },
    reason: reasonAr !== null && reasonEn !== null ? { ar: reasonAr, en: reasonEn } : null,
    createdAt: row.createdAt.toISOString(),
  }));
  return { items, nextCursor };
}
