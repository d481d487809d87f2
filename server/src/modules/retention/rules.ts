import { expressionBuilder } from 'kysely';
import type { DeleteQuery } from '../../database/batches.js';
import type { Database } from '../../database/database.js';
import type { DB } from '../../database/tables.generated.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../utils/time.js';
import { matchUnownedPlates } from '../fines/repository.js';

/** Longer than a code's lifetime plus the lock that its last failed attempt can start. */
const CODE_RETENTION_MS = HOUR_MS;
const NOTIFICATION_RETENTION_MS = 180 * DAY_MS;
const LOOKUP_FINE_RETENTION_MS = 7 * DAY_MS;
const UNATTACHED_PHOTO_RETENTION_MS = DAY_MS;
/** For this long, paying an expired quote gives quote_expired rather than not_found. */
const UNPAID_QUOTE_RETENTION_MS = DAY_MS;
const PAID_QUOTE_RETENTION_MS = 30 * DAY_MS;

const EXPIRING_TABLES = [
  'rateLimits',
  'deferredStatusEvents',
  'pushMessages',
  'flightFollowers',
  'pushTokens',
  'sessions',
] as const;

/** Every table that grows with time has a query here, unless it is a record that its user keeps. */
export function listRetentionQueries(database: Database, now: Date): DeleteQuery[] {
  const getCutoff = (retentionMs: number): Date => addMilliseconds(now, -retentionMs);
  const pendingPaymentsOfOwner = expressionBuilder<DB, 'quotes'>()
    .selectFrom('payments')
    .select('payments.id')
    .whereRef('payments.userId', '=', 'quotes.userId')
    .where('payments.status', '=', 'pending');

  return [
    ...EXPIRING_TABLES.map((table) => database.deleteFrom(table).where('expiresAt', '<=', now)),
    database.deleteFrom('verificationCodes').where('sentAt', '<', getCutoff(CODE_RETENTION_MS)),
    database
      .deleteFrom('notifications')
      .where('createdAt', '<', getCutoff(NOTIFICATION_RETENTION_MS)),
    database
      .deleteFrom('fines')
      .where('updatedAt', '<', getCutoff(LOOKUP_FINE_RETENTION_MS))
      .where(matchUnownedPlates()),
    database
      .deleteFrom('photos')
      .where('isAttached', '=', false)
      .where('uploadedAt', '<', getCutoff(UNATTACHED_PHOTO_RETENTION_MS)),
    // A pending payment may yet turn out to have paid a quote.
    database
      .deleteFrom('quotes')
      .where('isPaid', '=', false)
      .where('expiresAt', '<', getCutoff(UNPAID_QUOTE_RETENTION_MS))
      .where(({ not, exists }) => not(exists(pendingPaymentsOfOwner))),
    // This cascades to parking sessions. A trade name's quote stays, as its reservation does.
    database
      .deleteFrom('quotes')
      .where('isPaid', '=', true)
      .where('kind', 'in', ['parking', 'renewal'])
      .where('expiresAt', '<', getCutoff(PAID_QUOTE_RETENTION_MS)),
  ];
}
