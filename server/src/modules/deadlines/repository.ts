import { sql } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Provider } from '../../schemas/agencies.js';
import { addDaysToDate } from '../../utils/city-date.js';
import type { PlateKey } from '../vehicles/plates.js';
import type { Visa } from '../visas/schemas.js';
import { matchUserRange, type UserRange } from './user-ranges.js';

/** The holder may have left the country, so an expired visa is listed only for this long. */
const EXPIRED_VISA_VISIBILITY_DAYS = 30;

/** The lowest value of MySQL's DATE type. */
const MIN_DATE = '1000-01-01';

/** The meaning of `qualifier` depends on the source table. */
type Qualifier =
  | { deadlineType: 'bill'; qualifier: Provider }
  | { deadlineType: 'fine' | 'vehicle'; qualifier: PlateKey['emirate'] }
  | { deadlineType: 'visa'; qualifier: Visa['type'] }
  | { deadlineType: 'tenancy' | 'licence'; qualifier: null }
  | { deadlineType: 'vaccination'; qualifier: string };

export type DeadlineRow = Qualifier & {
  userId: string;
  recordId: string;
  dueDate: string;
  /** 0 unless the deadline is a bill or a fine. */
  amountDueFils: number;
  subjectAr: string;
  subjectEn: string;
  target: string;
};

interface DeadlineQuery {
  users: UserRange;
  today: string;
  /** Each child's row is for their first pending dose on or after this date. */
  minDoseDate?: string;
}

/** Soonest first. Deadlines are derived from their records on each read, so none outlives its cause. */
export async function listDeadlineRows(
  database: Database,
  { users, today, minDoseDate = MIN_DATE }: DeadlineQuery,
): Promise<DeadlineRow[]> {
  const isInRange = matchUserRange(users);
  const { rows } = await sql<DeadlineRow>`
    SELECT 'bill' AS deadline_type, user_id, bills.id AS record_id, due_date, amount_due_fils,
      provider AS qualifier, account_number AS subject_ar, account_number AS subject_en,
      provider AS target
    FROM linked_accounts JOIN bills USING (provider, account_number)
    WHERE ${isInRange} AND amount_due_fils > 0

    UNION ALL
    SELECT 'fine', user_id, fines.id, due_date, amount_fils,
      emirate, plate, plate, CONCAT(emirate, ':', plate)
    FROM vehicles JOIN fines USING (emirate, plate)
    WHERE ${isInRange} AND status = 'open'

    UNION ALL
    SELECT 'vehicle', user_id, id, expiry, 0, emirate, plate, plate, id
    FROM vehicles
    WHERE ${isInRange}

    UNION ALL
    SELECT 'visa', user_id, id, expiry, 0, type, holder_name_ar, holder_name_en, relation
    FROM visas
    WHERE ${isInRange} AND status != 'cancelled'
      AND expiry >= ${addDaysToDate(today, -EXPIRED_VISA_VISIBILITY_DAYS)}
      AND expiry = (
        SELECT MAX(expiry) FROM visas AS holder_visas
        WHERE user_id = visas.user_id AND holder_name_en = visas.holder_name_en
          AND relation = visas.relation AND status != 'cancelled'
      )

    UNION ALL
    SELECT 'tenancy', user_id, id, end_date, 0, NULL, property_ar, property_en, id
    FROM tenancy_contracts AS contracts
    WHERE ${isInRange} AND status != 'expired' AND end_date >= ${today}
      AND end_date = (
        SELECT MAX(end_date) FROM tenancy_contracts
        WHERE user_id = contracts.user_id AND property_en = contracts.property_en
          AND status != 'expired'
      )

    UNION ALL
    SELECT 'licence', user_id, id, expiry, 0, NULL, trade_name_ar, trade_name_en, id
    FROM licences
    WHERE ${isInRange}

    UNION ALL
    SELECT 'vaccination', user_id, child_id, due_date, 0, name, vaccine_ar, vaccine_en, child_id
    FROM children JOIN doses ON child_id = children.id
    WHERE ${isInRange}
      AND doses.id = (
        SELECT id FROM doses AS pending_doses
        WHERE child_id = children.id AND given_date IS NULL AND due_date >= ${minDoseDate}
        ORDER BY due_date, id LIMIT 1
      )

    ORDER BY due_date, record_id
  `.execute(database);
  return rows;
}
