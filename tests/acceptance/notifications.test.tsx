import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { payThroughApi } from '@/dev/backend/payments';
import { TEST_CARD_NUMBERS } from '@/server/dev/test-cards';
import { registerPushBackgroundTask } from '@/services/push/background-task';
import { getPushToken } from '@/services/push/push-token';
import { personalReminderStore } from '@/stores/reminder-store';
import { backend, createTestDependencies, killApp, launchApp, restartApp } from '../support/app';
import { DUE_DATE } from '../support/bills';
import { runBackgroundTasks } from '../support/native-mocks/background-task';
import { mockNotifications, tapNotification } from '../support/native-mocks/notifications';
import { failRequest, interceptRequests, setOnline } from '../support/network';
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

async function launchRegisteredApp(identifier?: string) {
  const user = await backend.signIn(identifier);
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

function findSystemNotification(kind: string) {
  return waitFor(async () => {
    await runTaskWhileClosed();
    const request = mockNotifications.presented.find(({ content }) => content.data.kind === kind);
    expect(request).toBeDefined();
    return request;
  });
}

describe('inbox', () => {
  it('opens the record of a row and marks that row as read', async () => {
    await launchInboxWithTwoBills();

    await userEvent.press((await screen.findAllByRole('button', { name: /New bill issued/ }))[0]);

    expect(await screen.findByRole('heading', { name: 'Municipality' })).toBeVisible();
    await pressButton('Back');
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

    expect(await screen.findByRole('heading', { name: 'Municipality' })).toBeVisible();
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

  it("removes the user's system notifications at sign-out", async () => {
    const user = await launchRegisteredApp();
    killApp();
    await issueBill(user);
    await findSystemNotification('bill');
    await restartApp();

    await signOutOnScreen();

    expect(mockNotifications.presented).toEqual([]);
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

it('cancels only personal reminders at a sign-out without the prayer timetable', async () => {
  const getScheduledRoutes = () =>
    new Set([...mockNotifications.scheduled.values()].map(({ content }) => content.data.route));
  interceptRequests((request, sendRequest) =>
    request.url.includes('/prayer-times') ? failRequest() : sendRequest(),
  );
  await launchApp({ user: await backend.signIn(), preferences: { remindedPrayers: ['asr'] } });
  const title = { ar: 'المواقف', en: 'Parking' };
  await personalReminderStore.setState({
    reminders: [{ id: 'parking:1', remindAt: `${DUE_DATE}T08:00:00Z`, route: '/parking', title }],
  });
  await waitFor(() => expect(getScheduledRoutes()).toEqual(new Set(['/prayer-times', '/parking'])));
  setOnline(false);

  await signOutOnScreen();

  await waitFor(() => expect(getScheduledRoutes()).toEqual(new Set(['/prayer-times'])));
});

describe('a tap that launches the app', () => {
  function publishEvent(type: string, payload: object) {
    return backend.callSimulator('POST', '/control/events', { type, payload });
  }

  async function changeFirstRecord(user, listRoute: string, eventType: string, status: string) {
    const [{ number }] = (await backend.callApi(user, 'GET', listRoute)).items;
    await publishEvent(eventType, { number, status, version: 3 });
    return number;
  }

  /** Each `causePush` returns text that the record's screen shows. */
  const CASES = [
    {
      kind: 'bill',
      async causePush(user) {
        await issueBill(user);
        return 'Municipality';
      },
    },
    {
      kind: 'fine',
      async causePush(user) {
        const request = await backend.callSimulator('POST', '/control/vehicles', {});
        const { emirate, plate } = await backend.callApi(user, 'POST', '/vehicles', request);
        const fine = { emirate, plate, amountFils: 40_000 };
        return (await backend.callSimulator('POST', '/control/fines', fine)).number;
      },
    },
    {
      kind: 'payment',
      async causePush(user) {
        const items = [{ kind: 'donation' as const, refId: 'charity_a', amountFils: 5000 }];
        const cardNumber = TEST_CARD_NUMBERS.responseTimesOut;
        await payThroughApi(backend, user, { items, cardNumber });
        return 'Receipt number';
      },
    },
    {
      kind: 'ticket',
      identifier: 'resident@example.com',
      causePush: (user) => changeFirstRecord(user, '/feedback', 'ticket_updated', 'submitted'),
    },
    {
      kind: 'maintenance',
      identifier: 'national@example.com',
      causePush: (user) =>
        changeFirstRecord(user, '/maintenance-requests', 'maintenance_updated', 'open'),
    },
    {
      kind: 'trade_name',
      identifier: 'business@example.com',
      causePush: (user) =>
        changeFirstRecord(user, '/trade-names', 'trade_name_status_changed', 'rejected'),
    },
    {
      kind: 'visa_application',
      async causePush(user) {
        const number = '201/2025/1234567';
        await backend.callApi(user, 'POST', '/tracked-visa-applications', { number });
        await publishEvent('visa_application_status_changed', { number, status: 'approved' });
        return 'Approved';
      },
    },
    {
      kind: 'flight',
      async causePush(user) {
        await backend.callApi(user, 'PUT', `/push/${getPushToken()}/flights/EK1`);
        await backend.callSimulator('POST', '/control/flights/EK1/delay');
        return 'EK1';
      },
    },
    {
      kind: 'accident',
      async causePush(user) {
        const [accident] = (await backend.callApi(null, 'GET', '/accidents')).items;
        const subscription = { isSubscribed: true };
        await backend.callApi(user, 'PUT', `/push/${getPushToken()}/accidents`, subscription);
        await publishEvent('accident_reported', { ...accident, id: 'ACC-1' });
        return accident.description.en;
      },
    },
  ];

  it.each(CASES)('opens the record of kind $kind', async ({ kind, identifier, causePush }) => {
    const user = await launchRegisteredApp(identifier);
    killApp();
    const expectedText = await causePush(user);

    tapNotification(await findSystemNotification(kind));
    await restartApp();

    await waitFor(() => expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull());
    expect((await screen.findAllByText(expectedText, { exact: false }))[0]).toBeVisible();
  });

  it.each([
    ['deadline', 'Coming up'],
    ['security', 'Verify your ID'],
  ])('opens the screen of kind %s, which has no recordId', async (kind, expectedTitle) => {
    tapNotification({ content: { data: { kind, recordId: null } } });

    await launchApp({ user: await backend.signIn() });

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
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
