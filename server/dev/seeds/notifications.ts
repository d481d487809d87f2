import { formatBillNotification } from '../../src/modules/bills/event-handlers.js';
import { listUserBills } from '../../src/modules/bills/repository.js';
import { addToInboxes } from '../../src/modules/notifications/create-notifications.js';
import { addMilliseconds, HOUR_MS } from '../../src/utils/time.js';
import { getTestUserId, type Seed } from '../seed-test-logins.js';
import { TEST_LOGINS } from '../test-logins.js';

const BILL_INTERVAL_MS = 13.4 * HOUR_MS;

const seedNotifications: Seed = async ({ app }) => {
  const { database, clock } = app.dependencies;
  for (const userId of Object.values(TEST_LOGINS).map(getTestUserId)) {
    for (const [index, bill] of (await listUserBills(database, userId)).entries()) {
      await addToInboxes(
        database,
        [{ ...formatBillNotification(bill), userId, kind: 'bill', recordId: bill.provider }],
        addMilliseconds(clock.now(), -(index + 1) * BILL_INTERVAL_MS),
      );
    }
  }
};

export default seedNotifications;
