import type { FastifyPluginAsync } from 'fastify';
import { subscribeToStatusEvents } from '../gateway-events/status-events.js';
import type { EventScope } from '../gateway-events/subscriptions.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { CONTRACT_BY_KIND, SUBMISSION_KINDS, type StatusChange } from './gateway.js';
import { formatStatusNotification } from './notification-text.js';
import type { SubmissionKind } from './schemas.js';

async function applyStatusChange(
  scope: EventScope,
  kind: SubmissionKind,
  change: StatusChange,
): Promise<void> {
  const { transaction, now } = scope;
  const { number, status, version } = change;
  const row = await transaction
    .selectFrom('submissions')
    .select(['userId', 'id', 'status', 'version'])
    .where('kind', '=', kind)
    .where('number', '=', number)
    .executeTakeFirst();
  if (!row || row.version >= version) {
    return;
  }

  const hasStatusChanged = status !== row.status;
  await transaction
    .updateTable('submissions')
    .set(hasStatusChanged ? { version, status, updatedAt: now } : { version })
    .where('kind', '=', kind)
    .where('number', '=', number)
    .execute();
  // A notification could reveal on a lock screen that the user has reported someone.
  if (hasStatusChanged && kind !== 'violation') {
    const text = formatStatusNotification(kind, change);
    const notification = { ...text, userId: row.userId, kind, recordId: row.id };
    await createNotifications(scope, [notification]);
  }
}

const submissionEventHandlers: FastifyPluginAsync = async (app) => {
  const { database } = app.dependencies;
  for (const kind of SUBMISSION_KINDS) {
    subscribeToStatusEvents(app, {
      eventType: CONTRACT_BY_KIND[kind].statusEvent,
      getNumber: (change) => change.number,
      storedNumbers: database.selectFrom('submissions').select('number').where('kind', '=', kind),
      handleEvent: (scope, change) => applyStatusChange(scope, kind, change),
    });
  }
};

export default submissionEventHandlers;
