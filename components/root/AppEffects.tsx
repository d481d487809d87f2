import { useLanguageSync } from '@/hooks/account/use-language-sync';
import { useOutageExpiry } from '@/hooks/catalog/use-outages';
import { useReminderSync } from '@/hooks/reminders/use-reminder-sync';

/** Runs the work that belongs to no screen, apart from the navigator so that it never re-renders it. */
export function AppEffects(): null {
  useLanguageSync();
  useOutageExpiry();
  useReminderSync();
  return null;
}
