import { useEffect } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '@/constants/time';
import { createLocalizedText } from '@/services/locale';
import { checkoutStore } from '@/stores/checkout-store';
import { personalReminderStore } from '@/stores/reminder-store';
import type { Schema } from '@/types/api';
import type { Reminder } from '@/utils/reminders';
import { useIsSignedIn } from '../auth/use-is-signed-in';
import { useParkingSessions } from './use-parking-sessions';

export const PARKING_REMINDER_MINUTES = 10;

const REMINDER_ID_PREFIX = 'parking:';

function createParkingReminder({ id, zone, endsAt }: Schema<'ParkingSession'>): Reminder {
  return {
    id: REMINDER_ID_PREFIX + id,
    remindAt: new Date(Date.parse(endsAt) - PARKING_REMINDER_MINUTES * MINUTE_MS).toISOString(),
    route: '/parking',
    title: createLocalizedText(({ t }) => t('parking.reminderTitle', { zone, endsAt })),
  };
}

/**
 * Keeps one reminder per active session. It runs outside the Parking screen, because a payment can
 * be confirmed after a restart, when that screen is not open.
 */
export function useParkingReminders(): void {
  const isPayingForParking = useStore(checkoutStore, ({ items }) =>
    items.some((item) => item.kind === 'parking'),
  );
  const sessions = useParkingSessions({ shouldFetch: useIsSignedIn() && isPayingForParking }).data
    ?.items;

  useEffect(() => {
    if (!sessions) {
      return;
    }
    personalReminderStore.setState(({ reminders }) => ({
      reminders: [
        ...reminders.filter(({ id }) => !id.startsWith(REMINDER_ID_PREFIX)),
        ...sessions.map(createParkingReminder),
      ],
    }));
  }, [sessions]);
}
