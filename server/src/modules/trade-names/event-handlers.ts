import type { FastifyPluginAsync } from 'fastify';
import type { LocalizedText } from '../../schemas/common.js';
import { subscribeToStatusEvents } from '../gateway-events/status-events.js';
import type { EventScope } from '../gateway-events/subscriptions.js';
import {
  createNotifications,
  type NewNotification,
} from '../notifications/create-notifications.js';
import {
  tradeNameStatusChanged,
  type TradeNameStatus,
  type TradeNameStatusChange,
} from './gateway.js';

const STATUS_TEXTS: Record<TradeNameStatus, LocalizedText> = {
  pending: { ar: 'قيد المراجعة', en: 'is under review' },
  reserved: { ar: 'محجوز لك', en: 'is reserved for you' },
  rejected: { ar: 'مرفوض', en: 'was rejected' },
};

async function handleStatusChange(
  scope: EventScope,
  { number, status, reason }: TradeNameStatusChange,
): Promise<void> {
  const reservation = await scope.transaction
    .selectFrom('tradeNameReservations')
    .select(['id', 'userId', 'nameAr', 'nameEn'])
    .where('number', '=', number)
    .where('status', '!=', status)
    .executeTakeFirst();
  if (!reservation) {
    return;
  }
  await scope.transaction
    .updateTable('tradeNameReservations')
    .set({ status, reasonAr: reason?.ar ?? null, reasonEn: reason?.en ?? null })
    .where('id', '=', reservation.id)
    .execute();

  const notification: NewNotification = {
    userId: reservation.userId,
    kind: 'trade_name',
    recordId: reservation.id,
    title: { ar: 'تحديث بشأن اسمك التجاري', en: 'Trade name update' },
    body: {
      ar: `الاسم «${reservation.nameAr}» ${STATUS_TEXTS[status].ar}.`,
      en: `The name “${reservation.nameEn}” ${STATUS_TEXTS[status].en}.`,
    },
  };
  await createNotifications(scope, [notification]);
}

const tradeNameEventHandlers: FastifyPluginAsync = async (app) => {
  subscribeToStatusEvents(app, {
    eventType: tradeNameStatusChanged,
    getNumber: (change) => change.number,
    storedNumbers: app.dependencies.database.selectFrom('tradeNameReservations').select('number'),
    handleEvent: handleStatusChange,
  });
};

export default tradeNameEventHandlers;
