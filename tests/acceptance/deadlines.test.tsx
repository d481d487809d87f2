import { screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { TEST_LOGINS } from '@/server/dev/test-logins';
import { backend, launchApp, restartApp, setPhoneTime, waitUntilCached } from '../support/app';
import { createUserWithBill, DUE_DATE } from '../support/bills';
import { setOnline } from '../support/network';
import { payByCard, pressButton, pressControl } from '../support/user-actions';

it('leads from a reminder through the fine and the renewal, which ends the deadline', async () => {
  const deadlineName = 'Dubai K 48213';
  await launchApp({ user: await backend.signIn(TEST_LOGINS.resident.email) });
  await screen.findByRole('button', { name: deadlineName });

  await pressControl('tab', /^Inbox/);
  await pressButton(/^Vehicle renewal reminder/);
  await pressButton(/^Pay the unpaid fines/);
  await pressControl('checkbox', /AED 300.00/);
  await pressButton(/^Pay 1 fine/);
  await payByCard();
  await pressButton('Done');
  await pressButton('Back');
  await pressButton('Renew registration');
  await payByCard();
  await pressButton('Done');
  await pressButton('Back');
  await pressControl('tab', 'Home');

  expect(await screen.findByRole('heading', { name: 'Coming up' })).toBeVisible();
  await waitFor(() => expect(screen.queryByRole('button', { name: deadlineName })).toBeNull());
});

it.each([
  ['national', 'Sada Telecom bill', 'checkbox', /AED 341.25/],
  ['national', 'Dubai D 9021', 'button', 'Renew registration'],
  ['national', 'Trade licence', 'button', /^Renew/],
  ['national', 'Vaccination for Hessa', 'heading', 'Hessa'],
  ['national', 'Residency visa', 'text', 'Maria Santos'],
  ['national', 'Tenancy contract', 'text', 'AED 140,000.00'],
  ['businessOwner', '11 days late', 'checkbox', /Not keeping a safe distance/],
])('opens the action of the %s row %s', async (login, rowName, role, name) => {
  await launchApp({ route: '/deadlines', user: await backend.signIn(TEST_LOGINS[login].email) });

  await pressButton(rowName);

  expect(await screen.findByRole(role, { name })).toBeVisible();
});

it('lists a new deadline offline that Home has no room for', async () => {
  const user = await createUserWithBill();
  await backend.linkNewAccount(user, 'telecom_a', [{ amountDueFils: 100, dueDate: DUE_DATE }]);
  await launchApp({ user });
  await waitUntilCached('/deadlines');
  await backend.linkNewAccount(user, 'telecom_b', [{ amountDueFils: 100, dueDate: '2099-01-01' }]);
  setPhoneTime(Date.now() + MINUTE_MS);
  await restartApp();
  await waitUntilCached('2099-01-01');
  setOnline(false);

  await pressButton('See all');

  expect(await screen.findByText('Mawja Mobile bill')).toBeVisible();
});

it('regroups the cached list offline once a deadline has passed', async () => {
  await launchApp({ user: await createUserWithBill() });
  await waitUntilCached('/deadlines');
  setOnline(false);
  setPhoneTime(Date.now() + 12 * DAY_MS);

  await restartApp('/deadlines');

  expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeVisible();
  expect(screen.getByText('2 days late')).toBeVisible();
  expect(screen.getByText(/Last updated/)).toBeVisible();
});
