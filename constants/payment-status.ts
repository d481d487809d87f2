import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';
import type { Tone } from './theme';

export const PAYMENT_STATUS_STYLES: Record<
  Schema<'Payment'>['status'],
  { icon: IconName; tone: Tone }
> = {
  succeeded: { icon: 'check', tone: 'success' },
  pending: { icon: 'hourglass-top', tone: 'warning' },
  failed: { icon: 'close', tone: 'danger' },
  refunded: { icon: 'undo', tone: 'info' },
};
