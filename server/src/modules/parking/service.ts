import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { createUnavailableError } from '../../gateway/agency-gateway.js';
import { storeQuote } from '../quotes/repository.js';
import type { Quote } from '../quotes/schemas.js';
import {
  getParkingPrices,
  quoteParking,
  type ParkingPrices,
  type ParkingRefusal,
} from './gateway.js';
import { formatParkingKey, normalizeParkingKey } from './parking-key.js';
import { PARKING_SERVICE, type ParkingQuery, type ParkingQuoteRequest } from './schemas.js';

/** A response with neither a result nor a refusal is invalid. */
function createRefusalError(refusal: ParkingRefusal | null): ApiError {
  return refusal
    ? new ApiError(refusal, `agency transport answered with refusal ${refusal}`)
    : createUnavailableError('transport');
}

export async function fetchParkingPrices(
  { agencyGateway }: Dependencies,
  query: ParkingQuery,
): Promise<ParkingPrices> {
  const key = normalizeParkingKey(query);
  const { prices, refusal } = await agencyGateway.call(getParkingPrices, key);
  if (!prices) {
    throw createRefusalError(refusal);
  }
  return prices;
}

export async function createParkingQuote(
  { database, agencyGateway }: Dependencies,
  userId: string,
  { minutes, ...query }: ParkingQuoteRequest,
): Promise<Quote> {
  const key = normalizeParkingKey(query);
  const { quote, refusal } = await agencyGateway.call(quoteParking, { ...key, minutes });
  if (!quote) {
    throw createRefusalError(refusal);
  }
  return runTransaction(database, async (transaction) => {
    const storedQuote = await storeQuote(transaction, {
      ...quote,
      ...PARKING_SERVICE,
      userId,
      subject: `${key.plate} · ${key.zone}`,
      debtReference: formatParkingKey(key),
    });
    // The session has no endsAt until the quote is paid, and is deleted with an unpaid quote.
    await transaction
      .insertInto('parkingSessions')
      .values({ id: storedQuote.id, userId, ...key, minutes })
      .execute();
    return storedQuote;
  });
}
