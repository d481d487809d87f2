import { screen } from '@testing-library/react-native';
import { payThroughApi } from '@/dev/backend/payments';
import { backend, launchApp } from '../support/app';
import {
  fillField,
  payByCard,
  pressButton,
  pressControl,
  selectOption,
} from '../support/user-actions';

async function createUserWithAccount(provider) {
  const user = await backend.signIn();
  return { user, account: await backend.linkNewAccount(user, provider) };
}

it.each([
  ['toll', 'Driving', 'Road toll top-up', 'AED 100.00'],
  ['fare_card', 'Transport', 'Fare card top-up', 'AED 20.00'],
  ['customs', 'Utilities & Bills', 'Customs top-up', 'AED 500.00'],
])('tops up %s from its tile to a new balance', async (provider, category, service, preset) => {
  const { user } = await createUserWithAccount(provider);
  await launchApp({ user });
  await pressButton(category);
  await pressButton(new RegExp(service));

  await pressControl('radio', preset);
  await pressButton(`Top up · ${preset}`);
  await payByCard();

  expect(await screen.findByText('New balance')).toBeVisible();
  expect(screen.root).toHaveTextContent(`New balance${preset}`, { exact: false });
});

it('links an account and returns to its balance', async () => {
  await launchApp({ route: '/top-ups/toll', user: await backend.signIn() });

  await pressButton('Link an account');
  await fillField('Account number', '33123456');
  await pressButton('Verify and link');

  expect(await screen.findByText('AED 126.00')).toBeVisible();
});

it('shows the balance of the chosen account', async () => {
  const user = await backend.signIn();
  const account = { provider: 'toll', accountNumber: '33123456', nickname: 'Van' };
  await backend.callApi(user, 'POST', '/linked-accounts', account);
  await backend.linkNewAccount(user, 'toll');
  await launchApp({ route: '/top-ups/toll', user });

  await selectOption('Linked accounts', 'Van · 33123456');

  expect(screen.getByText('AED 126.00')).toBeVisible();
});

it.each([
  ['20', 'The minimum payment is AED 50.00'],
  ['75', 'Enter a multiple of AED 50.00'],
  ['50,050', 'The most you can pay is AED 50,000.00'],
])('keeps a toll amount of %s in its field, with the reason', async (text, expectedMessage) => {
  const { user } = await createUserWithAccount('toll');
  await launchApp({ route: '/top-ups/toll', user });

  await fillField('Amount', text);
  await pressButton('Top up');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
});

it('offers no top-up for a fare card at its balance cap', async () => {
  const { user, account } = await createUserWithAccount('fare_card');
  const items = [{ kind: 'topup', refId: account.id, amountFils: 100_000 }];
  await payThroughApi(backend, user, { items });

  await launchApp({ route: '/top-ups/fare_card', user });

  expect(await screen.findByText(/^This balance is too close to its limit/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Top up/ })).toBeNull();
});
