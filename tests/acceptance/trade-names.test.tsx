import { screen } from '@testing-library/react-native';
import { payThroughApi } from '@/dev/backend/payments';
import { backend, launchApp } from '../support/app';
import { fillField, payByCard, pressButton, signInOnScreen } from '../support/user-actions';

async function checkName(nameAr: string, nameEn: string) {
  await fillField('Name in Arabic', nameAr);
  await fillField('Name in English', nameEn);
  await pressButton('Check name');
}

async function openBakeryForm() {
  await launchApp({ route: '/trade-names/new?activityCode=107101', user: await backend.signIn() });
}

it('takes an activity that a guest found in Arabic through sign-in to the form', async () => {
  await launchApp({ route: '/categories/business' });
  await pressButton(/^Trade activities/);
  await fillField('Activity name or code', 'مصبغه');
  await pressButton(/^Laundry/);
  await pressButton('Reserve a trade name');

  await signInOnScreen('founder@example.com');

  expect(await screen.findByRole('button', { name: 'Change' })).toBeVisible();
  expect(screen.getByText('Professional · 960101')).toBeVisible();
});

it("reserves a name and lists it under the receipt's number", async () => {
  await launchApp({ route: '/categories/business', user: await backend.signIn() });
  await pressButton(/^Trade name reservation/);
  await pressButton('Reserve a trade name');
  await fillField('Activity name or code', 'bakery');
  await pressButton(/^Bakery/);
  await checkName('مخبز الفجر', 'Dawn Bakery');

  await pressButton('Reserve · AED 620.00');
  await payByCard();
  const reservationNumber = (await screen.findByText(/^TN-\d+$/)).props.children;
  await pressButton('Done');

  expect(await screen.findByText('Reserved')).toBeVisible();
  expect(screen.getByText(reservationNumber)).toBeVisible();
});

it('gives the reason for a rejected name and offers no payment', async () => {
  await openBakeryForm();

  await checkName('مخبز النور', 'Dubai Bakery');

  expect(await screen.findByText(/^These words are restricted/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Reserve ·/ })).toBeNull();
});

it('requires another check after an accepted name is edited', async () => {
  await openBakeryForm();
  await checkName('مخبز النور', 'Noor Bakery');
  await screen.findByText('This name is available');

  await fillField('Name in English', 'Noor Bread');

  expect(screen.queryByText('This name is available')).toBeNull();
  expect(screen.getByRole('button', { name: 'Check name' })).toBeEnabled();
});

describe('when another user pays for the name first', () => {
  async function payForTakenName(nameAr: string, nameEn: string) {
    await openBakeryForm();
    await checkName(nameAr, nameEn);
    await pressButton('Reserve · AED 620.00');
    await screen.findByLabelText('Card number');
    const otherUser = await backend.signIn();
    const request = { nameAr, nameEn, activityCode: '107101' };
    const { quote } = await backend.callApi(otherUser, 'POST', '/trade-names/checks', request);
    const items = [{ kind: quote.kind, refId: quote.id, amountFils: quote.amountFils }];
    await payThroughApi(backend, otherUser, { items });
    await payByCard();
  }

  it('says that the card was not charged', async () => {
    await payForTakenName('مخبز السنبلة', 'Wheat Bakery');

    expect(await screen.findByText(/You were not charged/)).toBeVisible();
  });

  it('no longer calls the name available', async () => {
    await payForTakenName('مخبز الرحى', 'Millstone Bakery');

    await pressButton('Go back');

    expect(await screen.findByRole('button', { name: 'Check name' })).toBeVisible();
    expect(screen.queryByText('This name is available')).toBeNull();
  });
});
