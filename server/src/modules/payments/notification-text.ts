import { formatAmount } from '../../utils/message-text.js';
import type { NotificationText } from '../notifications/create-notifications.js';
import type { Payment } from './schemas.js';

export type FinalStatus = Exclude<Payment['status'], 'pending'>;

export function formatPaymentNotification(
  status: FinalStatus,
  totalFils: number,
): NotificationText {
  const total = formatAmount(totalFils);
  switch (status) {
    case 'succeeded':
      return {
        title: { ar: 'اكتمل الدفع', en: 'Payment complete' },
        body: {
          ar: `تم دفع ${total.ar}، وإيصالك جاهز.`,
          en: `You paid ${total.en}. Your receipt is ready.`,
        },
      };
    case 'failed':
      return {
        title: { ar: 'لم يكتمل الدفع', en: 'Payment failed' },
        body: {
          ar: `لم يُخصم مبلغ ${total.ar} من بطاقتك.`,
          en: `Your card was not charged ${total.en}.`,
        },
      };
    case 'refunded':
      return {
        title: { ar: 'تم استرداد المبلغ', en: 'Payment refunded' },
        body: {
          ar: `أُعيد مبلغ ${total.ar} إلى بطاقتك.`,
          en: `${total.en} was returned to your card.`,
        },
      };
  }
}
