import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { registerPushBackgroundTask } from '@/services/push/background-task';
import { backend, createTestDependencies, killApp, launchApp, restartApp } from '../support/app';
import { DUE_DATE } from '../support/bills';
import { runBackgroundTasks } from '../support/native-mocks/background-task';
import { mockNotifications, tapNotification } from '../support/native-mocks/notifications';
import { setOnline } from '../support/network';
import { findPushToast, waitUntilRegistered } from '../support/push';
import { pressButton, pressControl, signOutOnScreen } from '../support/user-actions';

/** Issues a bill of AED 125.00 on a new account of `user`, and waits for its notification. */
async function issueBill(user) {
  const { provider, accountNumber } = await backend.linkNewAccount(user, 'municipality');
  await backend.callSimulator('POST', '/control/bills', {
    provider,
    accountNumber,
    amountDueFils: 12_500,
    dueDate: DUE_DATE,
  });
  await waitFor(async () => {
    const { items } = await backend.callApi(user, 'GET', '/notifications');
    expect(items[0].body.en).toContain(accountNumber);
  });
}

async function launchRegisteredApp() {
  const user = await backend.signIn();
  await launchApp({ user });
  await waitUntilRegistered();
  return user;
}

async function launchInboxWithTwoBills() {
  const user = await backend.signIn();
  await issueBill(user);
  await issueBill(user);
  await launchApp({ route: '/inbox', user });
  await screen.findByRole('tab', { name: 'Inbox', value: { text: '2 unread' } });
}

async function runTaskWhileClosed() {
  await registerPushBackgroundTask(createTestDependencies());
  await runBackgroundTasks();
}

describe('inbox', () => {
  it('opens the record of a row and marks that row as read', async () => {
    await launchInboxWithTwoBills();

    await userEvent.press((await screen.findAllByRole('button', { name: /New bill issued/ }))[0]);

    expect(await screen.findByRole('tab', { name: 'Bills', selected: true })).toBeVisible();
    expect(await screen.findByRole('tab', { value: { text: '1 unread' } })).toBeVisible();
  });

  it('clears the badge and the row markers with "Mark all as read"', async () => {
    await launchInboxWithTwoBills();
    expect(await screen.findAllByText('New')).toHaveLength(2);

    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryAllByText(/^(New|2)$/)).toHaveLength(0));
  });
});

describe('push', () => {
  it('shows a toast that opens the record while the app is open', async () => {
    await issueBill(await launchRegisteredApp());

    await userEvent.press(await findPushToast('New bill issued'));

    expect(await screen.findByRole('tab', { name: 'Bills', selected: true })).toBeVisible();
  });

  it('shows one system notification, without the amount, while the app is closed', async () => {
    const user = await launchRegisteredApp();
    killApp();
    await issueBill(user);

    await runTaskWhileClosed();
    await runTaskWhileClosed();

    expect(mockNotifications.presented).toMatchObject([
      { content: { title: 'New bill issued', body: null } },
    ]);
  });

  it('opens the record from a cold start', async () => {
    const user = await launchRegisteredApp();
    killApp();
    await issueBill(user);
    await runTaskWhileClosed();

    tapNotification(mockNotifications.presented[0]);
    await restartApp();

    expect(await screen.findByRole('tab', { name: 'Bills', selected: true })).toBeVisible();
  });

  it('shows nothing personal after a sign-out that the server never received', async () => {
    const user = await launchRegisteredApp();
    setOnline(false);
    await signOutOnScreen();
    killApp();
    setOnline(true);
    await issueBill(user);

    await runTaskWhileClosed();

    expect(mockNotifications.presented).toEqual([]);
  });

  it('opens the screen of a tapped local reminder', async () => {
    await launchApp({ preferences: { remindedPrayers: ['asr'] } });
    await waitFor(() => expect(mockNotifications.scheduled.size).toBeGreaterThan(0));

    tapNotification([...mockNotifications.scheduled.values()][0]);

    expect(await screen.findByRole('heading', { name: 'Prayer times' })).toBeVisible();
  });
});

describe('settings', () => {
  it('stores a kind that is turned off', async () => {
    const user = await backend.signIn();
    await launchApp({ route: '/settings/notifications', user });

    await pressControl('switch', 'New bills');

    expect(await screen.findByRole('switch', { name: 'New bills', checked: false })).toBeVisible();
    const { items } = await backend.callApi(user, 'GET', '/notification-settings');
    expect(items.filter((setting) => !setting.isPushEnabled)).toMatchObject([{ kind: 'bill' }]);
  });

  it("offers a guest the phone's Settings when notifications are refused", async () => {
    mockNotifications.isPermissionGranted = false;

    await launchApp({ route: '/settings/notifications' });

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  });
});
