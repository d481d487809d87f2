import type { Database } from '../../database/database.js';
import type { FlightFollowers } from '../../database/tables.generated.js';
import { addMilliseconds, HOUR_MS } from '../../utils/time.js';
import { listRecipients, type Recipient } from '../push/tokens.js';
import { getExpectedTime, hasFlightEnded } from './board.js';
import type { Flight } from './gateway.js';
import type { FollowedFlight } from './schemas.js';

/** Ends a follow this long after the expected time, in case no final status arrives. */
const FOLLOW_EXPIRY_DELAY_MS = 6 * HOUR_MS;

function getFlightKey(flight: Flight): Pick<FlightFollowers, 'flightNumber' | 'scheduled'> {
  return { flightNumber: flight.number, scheduled: new Date(flight.scheduled) };
}

/** What a follower was last told. An event that repeats it sends no push. */
function formatFlightState(flight: Flight): string {
  return `${flight.status}@${getExpectedTime(flight).toISOString()}`;
}

function getStateColumns(flight: Flight): Pick<FlightFollowers, 'lastState' | 'expiresAt'> {
  return {
    lastState: formatFlightState(flight),
    expiresAt: addMilliseconds(getExpectedTime(flight), FOLLOW_EXPIRY_DELAY_MS),
  };
}

export async function addFollower(
  database: Database,
  token: string,
  flight: Flight,
): Promise<void> {
  await database
    .insertInto('flightFollowers')
    .values({ ...getFlightKey(flight), ...getStateColumns(flight), token })
    .onDuplicateKeyUpdate({ token })
    .execute();
}

export async function deleteFollower(
  database: Database,
  token: string,
  flightNumber: string,
): Promise<void> {
  await database
    .deleteFrom('flightFollowers')
    .where((builder) => builder.and({ token, flightNumber }))
    .execute();
}

export async function listFollowedFlights(
  database: Database,
  token: string,
  now: Date,
): Promise<FollowedFlight[]> {
  const rows = await database
    .selectFrom('flightFollowers')
    .select(['flightNumber', 'scheduled'])
    .where('token', '=', token)
    .where('expiresAt', '>', now)
    .execute();
  return rows.map((row) => ({ number: row.flightNumber, scheduled: row.scheduled.toISOString() }));
}

/** Stores the flight's new state, and returns the followers for whom it is a change. */
export async function updateFollowers(
  transaction: Database,
  flight: Flight,
  now: Date,
): Promise<Recipient[]> {
  const flightKey = getFlightKey(flight);
  const outdatedTokens = transaction
    .selectFrom('flightFollowers')
    .select('token')
    .where((builder) => builder.and(flightKey))
    .where('lastState', '!=', formatFlightState(flight));
  const recipients = await listRecipients(transaction, now, (builder) =>
    builder('token', 'in', outdatedTokens),
  );

  if (hasFlightEnded(flight)) {
    await transaction
      .deleteFrom('flightFollowers')
      .where((builder) => builder.and(flightKey))
      .execute();
  } else {
    await transaction
      .updateTable('flightFollowers')
      .set(getStateColumns(flight))
      .where((builder) => builder.and(flightKey))
      .execute();
  }
  return recipients;
}
