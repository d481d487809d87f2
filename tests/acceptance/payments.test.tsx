import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { payThroughApi } from '@/dev/backend/payments';
import { TEST_CARD_NUMBERS } from '@/server/dev/test-cards';
import { backend, launchApp, waitUntilCached } from '../support/app';
import { createUserWithBill, listPayments } from '../support/bills';
import { mockKeychain } from '../support/native-mocks/secure-store';
import { sentRequests } from '../support/network';
import { fillCard, fillField, payByCard, pressButton, pressControl } from '../support/user-actions';

async function openCardSheet() {
  const user = await createUserWithBill();
  await launchApp({ route: '/bills', user });
  await pressControl('checkbox', /Electricity and water/);
  await pressButton(/^Pay 1 bill/);
  return user;
}

function findReceipt() {
  return screen.findByRole('heading', { name: 'Payment complete' });
}

it.each([
  ['Card number', '4242 4242 4242 4241', /^Check the card number/],
  ['Expiry date', '13/39', /^Enter the month and year/],
  ['Expiry date', '01/20', /^This card has expired/],
  ['Security code', '12', /^Enter the 3 digits on the back/],
])('keeps %s "%s" in its field, with the reason', async (label, text, expectedMessage) => {
  await openCardSheet();
  await fillCard();

  await fillField(label, text);
  await pressButton(/^Pay AED/);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

it('sends one request for a double tap on Pay', async () => {
  await openCardSheet();
  await fillCard();

  const payButton = screen.getByRole('button', { name: /^Pay AED/ });
  fireEvent.press(payButton);
  fireEvent.press(payButton);

  await findReceipt();
  expect(sentRequests.filter((request) => request === 'POST /payments')).toHaveLength(1);
});

it('copies the receipt number', async () => {
  const user = await openCardSheet();
  await payByCard();

  await pressButton('Copy Receipt number');

  expect(setStringAsync).toHaveBeenCalledWith((await listPayments(user))[0].receiptNumber);
});

it('succeeds under a new payment id after a declined card, with a haptic for each result', async () => {
  const user = await openCardSheet();
  await payByCard(TEST_CARD_NUMBERS.declined);
  await screen.findByText(/^Your bank declined this card/);

  await payByCard();

  await findReceipt();
  expect(await listPayments(user)).toMatchObject([{ status: 'succeeded' }, { status: 'failed' }]);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['error'], ['success']]);
});

it('says that a bill was paid elsewhere, and refreshes the list', async () => {
  const user = await openCardSheet();
  const [bill] = (await backend.callApi(user, 'GET', '/bills')).items;
  await payThroughApi(backend, user, {
    items: [{ kind: 'bill', refId: bill.id, amountFils: bill.amountDueFils }],
  });

  await payByCard();

  expect(await screen.findByText(/is already paid. You were not charged/)).toBeVisible();
  await pressButton('Go back');
  expect(await screen.findByText('Paid')).toBeVisible();
});

it("writes no card number or CVC to the phone's storage", async () => {
  const user = await openCardSheet();
  await payByCard();
  await findReceipt();
  await waitUntilCached((await listPayments(user))[0].receiptNumber);

  // The mock's setItem also goes through multiSet, so this holds every value ever written.
  const writes = [...jest.mocked(AsyncStorage.multiSet).mock.calls, ...mockKeychain].join();

  expect(writes).toContain('"isAwaitingResult":true');
  expect(writes).not.toMatch(/4242 ?4242|"739"|"cvc"/);
});
