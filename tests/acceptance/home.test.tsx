import { screen } from '@testing-library/react-native';
import { backend, launchApp, restartApp, setPhoneTime, waitUntilCached } from '../support/app';
import { createUserWithBill, DUE_DATE } from '../support/bills';
import { hangRequest, interceptRequests, sentRequests } from '../support/network';
import { payByCard, pressButton } from '../support/user-actions';

it('shows the total due, the next prayer and the weather from one read', async () => {
  await launchApp({ user: await createUserWithBill() });

  expect(await screen.findByText('AED 612.40')).toBeVisible();
  expect(screen.getByText(/^(Fajr|Dhuhr|Asr|Maghrib|Isha) \d+:\d\d [AP]M$/)).toBeVisible();
  expect(screen.getByText(/\d+°/)).toBeVisible();
  expect(sentRequests.filter((request) => !request.includes('/push'))).toEqual(['GET /home']);
});

it('renders from the cache while its request hangs', async () => {
  await launchApp({ user: await createUserWithBill() });
  await waitUntilCached('61240');
  interceptRequests(hangRequest);
  setPhoneTime(Date.now() + 60_000);

  await restartApp();

  expect(screen.getByText('AED 612.40')).toBeVisible();
});

it('confirms the current amounts before the card sheet of "Pay all"', async () => {
  const user = await createUserWithBill();
  await launchApp({ user });
  await screen.findByText('AED 612.40');
  await backend.linkNewAccount(user, 'telecom_b', [{ amountDueFils: 10_000, dueDate: DUE_DATE }]);

  await pressButton('Pay all');

  expect(await screen.findByRole('button', { name: 'Pay AED 712.40' })).toBeVisible();
});

it('shows nothing due after "Pay all"', async () => {
  await launchApp({ user: await createUserWithBill() });

  await pressButton('Pay all');
  await payByCard();
  await pressButton('Done');

  expect(await screen.findByText('Nothing is due right now')).toBeVisible();
});
