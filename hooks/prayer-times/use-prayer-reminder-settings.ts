import { useState } from 'react';
import { useStore } from 'zustand';
import { requestReminderPermission } from '@/services/reminder-scheduler';
import { preferencesStore } from '@/stores/preferences-store';
import type { PrayerName } from '@/utils/prayer-times';
import { useLocale } from '../use-locale';

interface PrayerReminderSettings {
  remindedPrayers: PrayerName[];
  isPermissionDenied: boolean;
  setReminder: (name: PrayerName, isEnabled: boolean) => Promise<void>;
}

export function usePrayerReminderSettings(): PrayerReminderSettings {
  const locale = useLocale();
  const remindedPrayers = useStore(preferencesStore, (preferences) => preferences.remindedPrayers);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function setReminder(name: PrayerName, isEnabled: boolean): Promise<void> {
    const isDenied = isEnabled && !(await requestReminderPermission(locale));
    setIsPermissionDenied(isDenied);
    if (isDenied) {
      return;
    }
    preferencesStore.setState((preferences) => {
      const otherPrayers = preferences.remindedPrayers.filter((prayer) => prayer !== name);
      return { remindedPrayers: isEnabled ? [...otherPrayers, name] : otherPrayers };
    });
  }

  return { remindedPrayers, isPermissionDenied, setReminder };
}
