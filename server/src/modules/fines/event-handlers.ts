import type { FastifyPluginAsync } from 'fastify';
import { formatAmount, isolateLeftToRight } from '../../utils/message-text.js';
import type { EventScope } from '../gateway-events/subscriptions.js';
import {
  createNotifications,
  type NotificationText,
} from '../notifications/create-notifications.js';
import { fineIssued, type GatewayFine } from './gateway.js';
import { storeFines } from './repository.js';

function formatFineNotification({ plate, amountFils, offence }: GatewayFine): NotificationText {
  const amount = formatAmount(amountFils);
  return {
    title: { ar: 'مخالفة مرورية جديدة', en: 'New traffic fine' },
    body: {
      ar: `سُجّلت على المركبة ${isolateLeftToRight(plate)} مخالفة بقيمة ${amount.ar}: ${offence.ar}.`,
      en: `${plate} was fined ${amount.en}: ${offence.en}.`,
    },
  };
}

async function handleFineIssued(scope: EventScope, fine: GatewayFine): Promise<void> {
  const { transaction, now } = scope;
  const vehicles = await transaction
    .selectFrom('vehicles')
    .select('userId')
    .where('emirate', '=', fine.emirate)
    .where('plate', '=', fine.plate)
    .execute();
  if (vehicles.length === 0) {
    return;
  }
  await storeFines(transaction, [fine], now);
  const text = formatFineNotification(fine);
  const recordId = `${fine.emirate}:${fine.plate}`;
  await createNotifications(
    scope,
    vehicles.map(({ userId }) => ({ ...text, userId, kind: 'fine', recordId })),
  );
}

const fineEventHandlers: FastifyPluginAsync = async (app) => {
  app.gatewayEvents.subscribe(fineIssued, handleFineIssued);
};

export default fineEventHandlers;
