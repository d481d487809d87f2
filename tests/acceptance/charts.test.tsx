import { fireEvent, screen, within } from '@testing-library/react-native';
import { formatDirhams, formatNumber } from '@/utils/format-number';
import { backend, launchApp } from '../support/app';
import { pressControl, selectOption } from '../support/user-actions';

describe('Consumption', () => {
  async function linkAccount(user, provider: string, accountNumber: string) {
    const account = await backend.callApi(user, 'POST', '/linked-accounts', {
      provider,
      accountNumber,
    });
    return (await backend.callApi(user, 'GET', `/consumption?accountId=${account.id}`)).items;
  }

  async function openConsumption(accountNumber = '2004418830') {
    const user = await backend.signIn();
    const readings = await linkAccount(user, 'electricity_water', accountNumber);
    await launchApp({ route: '/consumption', user });
    const plot = await screen.findByTestId('chart-plot', { includeHiddenElements: true });
    return { readings, lastReading: readings.at(-1), plot };
  }

  it("shows last month's electricity with its cost and change", async () => {
    const { lastReading } = await openConsumption();

    expect(screen.getAllByText(`${formatNumber(lastReading.kWh)} kWh`)[0]).toBeVisible();
    expect(
      screen.getAllByText(`AED ${formatDirhams(lastReading.electricityCostFils)}`)[0],
    ).toBeVisible();
    expect(screen.getByText(/^(\d+% (more|less) than|Same as) \w{3}$/)).toBeVisible();
  });

  it('shows water in gallons and cubic metres', async () => {
    const { waterGallons } = (await openConsumption()).lastReading;

    await pressControl('radio', 'Water');

    const expectedText = `${formatNumber(waterGallons)} gal · ${(waterGallons / 220).toFixed(1)} m³`;
    expect(screen.getAllByText(expectedText)[0]).toBeVisible();
  });

  it('shows a month with no reading as a gap, and compares nothing with it', async () => {
    await openConsumption('2001234567');

    expect(screen.getByText('No reading')).toBeVisible();
    expect(screen.queryByText(/^0 kWh|(more|less) than/)).toBeNull();
  });

  it('compares a pressed month with the one before it', async () => {
    const { readings, plot } = await openConsumption();
    const [previousMonth, month] = readings
      .slice(1, 3)
      .map((reading) =>
        new Date(reading.month).toLocaleString('en', { month: 'short', timeZone: 'UTC' }),
      );

    fireEvent.press(within(plot).getByText(month, { includeHiddenElements: true }));

    expect(screen.getByText(new RegExp(`(than|Same as) ${previousMonth}$`))).toBeVisible();
  });

  it('switches to another utility account', async () => {
    const user = await backend.signIn();
    await linkAccount(user, 'electricity_water', '2004418830');
    await linkAccount(user, 'federal_utility', '210005550101');
    await launchApp({ route: '/consumption', user });

    await selectOption('Linked accounts', 'Federal utility · 210005550101');

    expect(await screen.findByText('No reading')).toBeVisible();
  });

  it('offers to link an account to a user with no utility account', async () => {
    const user = await backend.signIn();
    await backend.linkNewAccount(user, 'toll');

    await launchApp({ route: '/consumption', user });

    expect(await screen.findByRole('button', { name: 'Link an account' })).toBeVisible();
  });
});

describe('Land transactions', () => {
  it('summarizes daily values for a guest', async () => {
    await launchApp({ route: '/land-transactions' });

    expect(await screen.findByText(/^Highest: AED [\d.]+B \(\w+day /)).toBeVisible();
  });

  it('switches to monthly counts', async () => {
    const { monthly } = await backend.callApi(null, 'GET', '/land-transactions');
    const highestCount = formatNumber(Math.max(...monthly.map((total) => total.transactionCount)));
    await launchApp({ route: '/land-transactions' });

    await pressControl('radio', 'Monthly');
    await pressControl('radio', 'Count');

    expect(screen.getByText(new RegExp(`^Highest: ${highestCount} transactions`))).toBeVisible();
  });
});
