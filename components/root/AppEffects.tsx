import { useLanguageSync } from '@/hooks/account/use-language-sync';
import { useOutageExpiry } from '@/hooks/catalog/use-outages';
import { useIdentityCacheReset } from '@/hooks/identity/use-identity-cache-reset';
import { useParkingReminders } from '@/hooks/parking/use-parking-reminders';
import { useNotificationTaps } from '@/hooks/push/use-notification-taps';
import { usePushPolling } from '@/hooks/push/use-push-polling';
import { usePushToasts } from '@/hooks/push/use-push-toasts';
import { useReminderSync } from '@/hooks/reminders/use-reminder-sync';

/** Runs the work that belongs to no screen, apart from the navigator so that it never re-renders it. */
export function AppEffects(): null {
  useIdentityCacheReset();
  useLanguageSync();
  useNotificationTaps();
  useOutageExpiry();
  useParkingReminders();
  usePushPolling();
  usePushToasts();
  useReminderSync();
  return null;
}
