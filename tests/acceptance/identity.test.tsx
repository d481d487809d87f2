import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@/constants/time';
import {
  backend,
  launchApp,
  readDeviceStorage,
  restartApp,
  setPhoneTime,
  waitUntilCached,
} from '../support/app';
import { fillField, pressButton } from '../support/user-actions';

async function verifyThroughApi(user, { nationalId, mobile }) {
  const { requestId } = await backend.callApi(user, 'POST', '/me/identity/code', { nationalId });
  const code = (await backend.listCodes(mobile)).at(-1);
  await backend.callApi(user, 'POST', '/me/identity/verify', { requestId, code });
}

async function submitNationalId(nationalId: string) {
  await pressButton(/^Verify your ID/);
  await fillField('Emirates ID number', nationalId);
  await pressButton('Send code');
}

async function verifyOnScreen({ nationalId, mobile }) {
  await submitNationalId(nationalId);
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', (await backend.listCodes(mobile)).at(-1));
}

async function createLicenceOwner() {
  const person = await backend.callSimulator('POST', '/control/people', {});
  await backend.callSimulator('POST', '/control/licences', { subjectId: person.subjectId });
  return person;
}

it("returns to the calling screen, which then lists the user's records", async () => {
  await launchApp({ route: '/licences', user: await backend.signIn() });

  await verifyOnScreen(await createLicenceOwner());

  expect(await screen.findByText('Lantern Bookshop')).toBeVisible();
});

describe('a national who verifies', () => {
  async function verifyAsNational(route: string) {
    await launchApp({ route, user: await backend.signIn() });
    await verifyOnScreen(
      await backend.callSimulator('POST', '/control/people', { isNational: true }),
    );
  }

  it('finds the loan calculator in Housing', async () => {
    await verifyAsNational('/categories/housing');

    expect(await screen.findByText('Housing loan calculator')).toBeVisible();
  });

  it('gets the loan calculator that a link opened', async () => {
    await verifyAsNational('/loan-calculator');

    expect(await screen.findByLabelText('Loan amount')).toBeVisible();
  });
});

it('keeps an unknown ID in its field, above the reason', async () => {
  await launchApp({ route: '/tenancy', user: await backend.signIn() });

  await submitNationalId('784000000000000');

  expect(
    await screen.findByText(/^The identity agency does not recognise this number/),
  ).toBeVisible();
  expect(screen.getByLabelText('Emirates ID number')).toHaveDisplayValue('784-0000-0000000-0');
});

describe('after the ID has moved to another account', () => {
  async function launchWithMovedId() {
    const [user, person] = [await backend.signIn(), await createLicenceOwner()];
    await verifyThroughApi(user, person);
    await launchApp({ route: '/licences', user });
    await waitUntilCached('Lantern Bookshop');
    await verifyThroughApi(await backend.signIn(), person);
    // The cached queries become stale, so a restart refetches them.
    setPhoneTime(Date.now() + MINUTE_MS);
  }

  it('shows the prompt in place of the records', async () => {
    await launchWithMovedId();

    await restartApp('/licences');

    expect(await screen.findByRole('button', { name: 'Verify your ID' })).toBeVisible();
    expect(screen.queryByText('Lantern Bookshop')).toBeNull();
  });

  it('removes the records from the phone without their screen being opened', async () => {
    await launchWithMovedId();

    await restartApp('/');

    await waitFor(async () => expect(await readDeviceStorage()).not.toContain('Lantern Bookshop'));
  });
});
