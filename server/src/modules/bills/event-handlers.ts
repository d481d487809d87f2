import type { FastifyPluginAsync } from 'fastify';
import { formatAmount, isolateLeftToRight } from '../../utils/message-text.js';
import type { EventScope } from '../gateway-events/subscriptions.js';
import {
  createNotifications,
  type NotificationText,
} from '../notifications/create-notifications.js';
import { billIssued, type GatewayBill } from './gateway.js';
import { storeBills } from './repository.js';

export function formatBillNotification({
  accountNumber,
  amountDueFils,
}: Pick<GatewayBill, 'accountNumber' | 'amountDueFils'>): NotificationText {
  const amount = formatAmount(amountDueFils);
  return {
    title: { ar: 'صدرت فاتورة جديدة', en: 'New bill issued' },
    body: {
      ar: `المبلغ المستحق على الحساب ${isolateLeftToRight(accountNumber)} هو ${amount.ar}.`,
      en: `${amount.en} is due on account ${accountNumber}.`,
    },
  };
}

async function handleBillIssued(scope: EventScope, bill: GatewayBill): Promise<void> {
  const { transaction, now } = scope;
  const links = await transaction
    .selectFrom('linkedAccounts')
    .select('userId')
    .where('provider', '=', bill.provider)
    .where('accountNumber', '=', bill.accountNumber)
    .execute();
  if (links.length === 0) {
    return;
  }
  await storeBills(transaction, [bill], now);
  const text = formatBillNotification(bill);
  await createNotifications(
    scope,
    links.map(({ userId }) => ({ ...text, userId, kind: 'bill', recordId: bill.provider })),
  );
}

const billEventHandlers: FastifyPluginAsync = async (app) => {
  app.gatewayEvents.subscribe(billIssued, handleBillIssued);
};

export default billEventHandlers;
