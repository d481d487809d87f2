import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@/constants/time';
import { createVehicleOwner } from '@/dev/backend/vehicles';
import {
  backend,
  launchApp,
  restartApp,
  setPhoneTime,
  waitUntilCached,
  waitUntilFetched,
} from '../support/app';
import { createUserWithBill, DUE_DATE, listPayments } from '../support/bills';
import { hangRequest, interceptRequests, sentRequests } from '../support/network';
import { fillCard, payByCard, pressButton, pressControl } from '../support/user-actions';

it('shows the total due, the next prayer and the weather', async () => {
  await launchApp({ user: await createUserWithBill() });

  expect(await screen.findByText('AED 612.40')).toBeVisible();
  expect(screen.getByText(/^(Fajr|Dhuhr|Asr|Maghrib|Isha) \d+:\d\d [AP]M$/)).toBeVisible();
  expect(screen.getByText(/\d+°/)).toBeVisible();
});

it('refreshes a warm cache with one request', async () => {
  await launchApp({ user: await createUserWithBill() });
  await waitUntilCached('/deadlines');
  setPhoneTime(Date.now() + DAY_MS);
  sentRequests.length = 0;

  await restartApp();
  await waitUntilFetched();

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

it('shows the error of "Pay all" when every agency with a debt is unavailable', async () => {
  await launchApp({ user: await createUserWithBill() });
  await backend.setFault('electricity_water', 'unavailable');

  await pressButton('Pay all');

  expect(await screen.findByRole('alert', { name: /temporarily unavailable/ })).toBeVisible();
});

describe('with a bill of AED 100.00 and a fine of AED 300.00', () => {
  async function launchWithDebts(billCount = 1) {
    const user = await createVehicleOwner(backend);
    const { plate } = user.vehicle;
    await backend.callSimulator('POST', '/control/fines', { plate, amountFils: 30_000 });
    await backend.callApi(user, 'GET', `/fines?plate=${plate}`);
    const bills = Array(billCount).fill({ amountDueFils: 10_000, dueDate: DUE_DATE });
    await backend.linkNewAccount(user, 'telecom_b', bills);
    await launchApp({ user });
    return user;
  }

  it('counts both in the total', async () => {
    await launchWithDebts();

    expect(await screen.findByText('Total due · 1 bill · 1 fine')).toBeVisible();
    expect(screen.getByText('AED 400.00')).toBeVisible();
  });

  it('pays both with two taps besides the card, on one receipt', async () => {
    const user = await launchWithDebts();

    await pressButton('Pay all');
    await fillCard();
    await pressButton('Pay AED 400.00');

    expect(await screen.findByText('Receipt number')).toBeVisible();
    expect(await listPayments(user)).toMatchObject([
      { status: 'succeeded', items: [{ kind: 'bill' }, { kind: 'fine' }] },
    ]);
  });

  it('leaves a deselected item unpaid', async () => {
    await launchWithDebts();
    await pressButton('Pay all');
    await pressButton('Close');

    await pressControl('checkbox', /^Traffic fine/);
    await pressButton('Pay by card');
    await payByCard();
    await pressButton('Done');

    expect(await screen.findByText('Total due · 1 fine')).toBeVisible();
  });

  it('disables payment when no item is selected', async () => {
    await launchWithDebts();
    await pressButton('Pay all');
    await pressButton('Close');

    await pressControl('checkbox', /^Traffic fine/);
    await pressControl('checkbox', /^Mawja Mobile/);

    expect(await screen.findByRole('button', { name: 'Pay by card' })).toBeDisabled();
  });

  it('leaves out and names an unavailable agency', async () => {
    await launchWithDebts();
    await backend.setFault('police', 'unavailable');

    await pressButton('Pay all');

    expect(await screen.findByRole('button', { name: 'Pay AED 100.00' })).toBeVisible();
    expect(screen.getByText(/^Left out.*: Police$/)).toBeVisible();
  });

  it('selects the 50 most urgent items when there are more', async () => {
    await launchWithDebts(50);

    await pressButton('Pay all');

    expect(await screen.findByText('Pay AED 5,000.00')).toBeVisible();
    expect(screen.getByText('Select up to 50 items for one payment')).toBeVisible();
  });
});
