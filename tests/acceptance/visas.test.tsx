import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@/constants/time';
import { backend, launchApp, restartApp, setPhoneTime, waitUntilCached } from '../support/app';
import { setOnline } from '../support/network';
import { fillField, pressButton, pressControl } from '../support/user-actions';

let resident;

beforeAll(async () => {
  resident = await backend.signIn('resident@example.com');
});

async function launchWithCachedVisas() {
  await launchApp({ route: '/visas', user: resident });
  await waitUntilCached('Lina Haddad');
}

describe('visas', () => {
  it("lists the user's own visas with the days left", async () => {
    await launchApp({ route: '/visas', user: resident });

    expect(await screen.findByText(/^Residency visa · 41\d days left/)).toBeVisible();
    expect(screen.queryByText('Lina Haddad')).toBeNull();
  });

  it("switches to the dependants' visas", async () => {
    await launchApp({ route: '/visas', user: resident });

    await pressControl('radio', 'Dependants');

    expect(await screen.findByText('Lina Haddad')).toBeVisible();
    expect(screen.queryByText('201/2025/3104471')).toBeNull();
  });

  it('check 8: shows cached visas offline with their last-updated time, and disables Track', async () => {
    await launchWithCachedVisas();
    setOnline(false);

    await restartApp('/visas');

    expect(await screen.findByText('201/2025/3104471')).toBeVisible();
    expect(screen.getByText(/^You're offline. Last updated \d/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Track a visa application' })).toBeDisabled();
  });

  it('keeps the visas and their original time after a 503 and an offline restart', async () => {
    setPhoneTime('2030-01-01T04:15:00Z');
    await launchWithCachedVisas();
    setPhoneTime('2030-01-01T06:00:00Z');
    await backend.setFault('residency', 'unavailable');
    await restartApp('/visas');
    await waitUntilCached('"errorUpdateCount":1');
    setOnline(false);

    await restartApp('/visas');

    expect(await screen.findByText("You're offline. Last updated 8:15 AM")).toBeVisible();
    expect(screen.getByText('201/2025/3104471')).toBeVisible();
  });

  it('marks a cached visa as expired once its date has passed', async () => {
    await launchWithCachedVisas();
    setOnline(false);
    setPhoneTime(Date.now() + 30 * DAY_MS);

    await restartApp('/visas/dependants');

    expect(await screen.findByText('Expired')).toBeVisible();
  });
});

describe('visa tracking', () => {
  async function trackAsVisitor(number: string) {
    await launchApp({ route: '/visas', user: await backend.signIn() });
    await pressButton('Track a visa application');
    await fillField('File number', number);
    await pressButton('Track');
  }

  it('shows the timeline to a user without a verified ID', async () => {
    await trackAsVisitor('٢٠١-٢٠٢٥-١٢٣٤٥٦٧');

    expect(await screen.findByText('201/2025/1234567')).toBeVisible();
    expect(screen.getByText('Submitted')).toBeVisible();
  });

  it('gives the expected format for an unknown number', async () => {
    await trackAsVisitor('201/2025/0000000');

    expect(await screen.findByText(/Expected format: 3 digits, the year/)).toBeVisible();
  });

  it('reopens a tracked application without its number being typed again', async () => {
    const route = '/visa-tracking?number=201%2F2026%2F2345678';
    await launchApp({ route, user: await backend.signIn() });
    await screen.findByText('Entry permit');
    await restartApp('/visa-tracking');

    await pressButton(/201\/2026\/2345678/);

    expect(await screen.findByText('Approved')).toBeVisible();
  });
});
