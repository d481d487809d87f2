import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';

export const NOTIFICATION_ICONS: Record<Schema<'NotificationKind'>, IconName> = {
  accident: 'car-crash',
  bill: 'receipt-long',
  deadline: 'event',
  fine: 'local-police',
  flight: 'flight',
  maintenance: 'handyman',
  payment: 'credit-card',
  security: 'shield',
  ticket: 'feedback',
  trade_name: 'storefront',
  visa_application: 'badge',
};
