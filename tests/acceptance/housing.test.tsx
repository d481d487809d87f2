import { screen } from '@testing-library/react-native';
import { backend, launchApp, restartApp, waitUntilCached } from '../support/app';
import { setOnline } from '../support/network';
import { fillField, pressButton } from '../support/user-actions';

let resident;
let national;

beforeAll(async () => {
  resident = await backend.signIn('resident@example.com');
  national = await backend.signIn('national@example.com');
});

describe('a non-national', () => {
  it('check 7: sees the rent calculator in Housing, and no loan tools', async () => {
    await launchApp({ user: resident });
    await screen.findByText(/Noor$/);

    await pressButton('Housing');

    expect(await screen.findByText('Rent increase calculator')).toBeVisible();
    expect(screen.queryByText(/loan|Housing applications|Maintenance|Verify/)).toBeNull();
  });

  it('finds no loan tools in search', async () => {
    await launchApp({ route: '/search', user: resident });

    await fillField('Search services', 'mortgage');

    expect(await screen.findByText(/^No service matches/)).toBeVisible();
  });

  it.each(['/loan-calculator', '/housing-applications'])(
    'gets "not found" from a link to %s',
    async (route) => {
      await launchApp({ route, user: resident });

      expect(await screen.findByText('Page not found')).toBeVisible();
    },
  );
});

describe('a national', () => {
  it('calculates an interest-free loan', async () => {
    await launchApp({ route: '/loan-calculator', user: national });

    await fillField('Loan amount', '1,000,000');
    await pressButton('Calculate');

    expect(screen.getByText('AED 3,333.33')).toBeVisible();
    expect(screen.getByText('AED 1,000,000.00')).toBeVisible();
  });

  it('calculates a loan with interest', async () => {
    await launchApp({ route: '/loan-calculator', user: national });

    await fillField('Loan amount', '21000');
    await fillField('Annual rate (%)', '6.9');
    await fillField('Term in months', '48');
    await pressButton('Calculate');

    expect(screen.getByText('AED 501.90')).toBeVisible();
  });

  it('sees the status of their housing applications', async () => {
    await launchApp({ route: '/housing-applications', user: national });

    expect(await screen.findByText('Home construction loan')).toBeVisible();
    expect(screen.getByText('Under review')).toBeVisible();
  });
});

it('lists cached tenancy contracts offline, each with its status', async () => {
  await launchApp({ route: '/tenancy', user: resident });
  await waitUntilCached('/tenancy-contracts');
  setOnline(false);

  await restartApp('/tenancy');

  expect(await screen.findByText('0120447100318842')).toBeVisible();
  expect(screen.getByText('Active')).toBeVisible();
  expect(screen.getByText('Expired')).toBeVisible();
});

describe('the rent calculator', () => {
  it("opens from an active tenancy contract with that contract's rent", async () => {
    await launchApp({ route: '/tenancy', user: resident });

    await pressButton('Check rent increase');

    expect(await screen.findByLabelText('Current annual rent')).toHaveDisplayValue('85,000.00');
  });

  it('works offline for a guest, from the cached bands', async () => {
    await launchApp({ route: '/rent-calculator' });
    await waitUntilCached('/rent-bands');
    setOnline(false);
    await restartApp('/rent-calculator');

    await fillField('Current annual rent', '٧٠٠٠٠');
    await fillField('Average annual rent', '100,000');
    await pressButton('Calculate');

    expect(screen.getByText('AED 77,000.00')).toBeVisible();
    expect(screen.getByText('An increase of up to 10% (AED 7,000.00)')).toBeVisible();
  });

  it('names each invalid field and shows no result', async () => {
    await launchApp({ route: '/rent-calculator?rentFils=Infinity' });

    await fillField('Average annual rent', '9'.repeat(400));
    await pressButton('Calculate');

    expect(screen.getByText('Current annual rent: Enter a number')).toBeVisible();
    expect(screen.getByText('Average annual rent: Enter a smaller number')).toBeVisible();
    expect(screen.queryByText('Highest new rent')).toBeNull();
  });
});
