import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, restartApp, setPhoneTime, waitUntilCached } from '../support/app';
import { mockNotifications } from '../support/native-mocks/notifications';
import { setOnline } from '../support/network';
import { pressButton, pressControl } from '../support/user-actions';

const ALL_PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];

function listReminderTimes() {
  return [...mockNotifications.scheduled.values()]
    .map(({ trigger }) => trigger.date.toISOString())
    .sort();
}

beforeEach(() => setPhoneTime('2026-01-01T06:00:00+04:00'));

it('names Dhuhr, not sunrise, as the next prayer after Fajr', async () => {
  await launchApp({ route: '/prayer-times' });

  expect(await screen.findByText('Dhuhr 12:25 PM')).toBeVisible();
  expect(screen.getByText(/^In 6:2\d:\d\d$/)).toBeVisible();
});

it('shows another day with its Hijri date', async () => {
  await launchApp({ route: '/prayer-times' });

  await pressButton('Next day');

  expect(await screen.findByText('Friday 2 January')).toBeVisible();
  expect(await screen.findByText(/13 Rajab|Rajab 13/)).toBeVisible();
});

it("names tomorrow's Fajr after Isha on the last day of a month, offline", async () => {
  await launchApp({ route: '/prayer-times' });
  await waitUntilCached('2026-01-31');
  await waitUntilCached('2026-02-01');
  setOnline(false);
  setPhoneTime('2026-01-31T23:00:00+04:00');

  await restartApp('/prayer-times');

  expect(await screen.findByText(/^Fajr 5:\d\d AM$/)).toBeVisible();
});

it("shows today's timetable offline after only Home has loaded", async () => {
  // Home's week starts on the server's date. setPhoneTime does not affect the Date constructor.
  setPhoneTime(new Date().getTime());
  await launchApp();
  await waitUntilCached('hijriDate');
  setOnline(false);

  await restartApp('/prayer-times');

  expect(await screen.findByText('Sunrise')).toBeVisible();
  expect(screen.getByText(/Last updated/)).toBeVisible();
});

it("schedules a prayer's reminders at the city's instants", async () => {
  await launchApp({ route: '/prayer-times' });

  await pressControl('switch', 'Remind me at Dhuhr');

  await waitFor(() => expect(listReminderTimes()[0]).toBe('2026-01-01T08:25:00.000Z'));
});

it('cancels the reminders of a prayer that is turned off', async () => {
  await launchApp({ route: '/prayer-times', preferences: { remindedPrayers: ['asr'] } });
  await waitFor(() => expect(listReminderTimes()).toHaveLength(59));

  await pressControl('switch', 'Remind me at Asr');

  await waitFor(() => expect(listReminderTimes()).toHaveLength(0));
});

it('refills the 64 reminders on return to the foreground', async () => {
  await launchApp({ preferences: { remindedPrayers: ALL_PRAYERS } });
  await waitFor(() => expect(listReminderTimes()).toHaveLength(64));
  setPhoneTime('2026-01-20T00:00:00+04:00');

  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

  await waitFor(() => expect(listReminderTimes().at(-1)).toMatch(/^2026-02-01/));
  expect(listReminderTimes()).toHaveLength(64);
});

it('offers Settings when the notification permission is refused', async () => {
  mockNotifications.isPermissionGranted = false;
  await launchApp({ route: '/prayer-times' });

  await pressControl('switch', 'Remind me at Fajr');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Remind me at Fajr' })).not.toBeChecked();
});
