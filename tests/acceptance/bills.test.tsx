import { screen } from '@testing-library/react-native';
import { backend, launchApp } from '../support/app';
import { createUserWithBill, DUE_DATE, listPayments } from '../support/bills';
import {
  fillField,
  payByCard,
  pressButton,
  pressControl,
  selectOption,
} from '../support/user-actions';
import { TEST_CARD_NUMBERS } from '@/server/dev/test-cards';

it('check 1: offers "Link an account" to a new user', async () => {
  await launchApp({ user: await backend.signIn() });

  await pressControl('tab', 'Bills');

  expect(await screen.findByText('No linked accounts yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Link an account' })).toBeVisible();
});

it('check 2: blocks a partial payment of 40, and leaves 200.00 due after one of 100', async () => {
  await launchApp({ route: '/bills', user: await backend.signIn() });
  await pressButton('Link an account');
  await selectOption('Provider', 'Federal utility');
  await fillField('Account number', '210001234567');
  await pressButton('Verify and link');
  await pressControl('checkbox', /Federal utility/);

  await fillField('Amount to pay', '40');
  expect(screen.getByText('The minimum payment is AED 50.00')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Pay 1 bill/ })).toBeDisabled();

  await fillField('Amount to pay', '100');
  await pressButton('Pay 1 bill · AED 100.00');
  await payByCard();
  await pressButton('Done');
  expect(await screen.findByText('Partially paid')).toBeVisible();
  expect(screen.getByText('AED 200.00')).toBeVisible();
});

it('check 3: pays two bills with one receipt', async () => {
  const user = await createUserWithBill();
  await backend.linkNewAccount(user, 'municipality', [
    { amountDueFils: 22_900, dueDate: DUE_DATE },
  ]);
  await launchApp({ route: '/bills', user });

  await pressControl('checkbox', /Electricity and water/);
  await pressControl('checkbox', /Municipality/);
  await pressButton('Pay 2 bills · AED 841.40');
  await payByCard();

  expect(await screen.findByRole('heading', { name: 'Payment complete' })).toBeVisible();
  expect(screen.getByText('Electricity and water')).toBeVisible();
  expect(screen.getByText('Municipality')).toBeVisible();
  await pressButton('Done');
  expect(await screen.findAllByText('Paid')).toHaveLength(2);
});

it('check 4: leaves the bill unpaid when the card is declined', async () => {
  const user = await createUserWithBill();
  await launchApp({ route: '/bills', user });

  await pressControl('checkbox', /Electricity and water/);
  await pressButton(/^Pay 1 bill/);
  await payByCard(TEST_CARD_NUMBERS.declined);

  expect(await screen.findByText(/^Your bank declined this card/)).toBeVisible();
  expect(await listPayments(user)).toMatchObject([{ status: 'failed' }]);
  await pressButton('Close');
  await pressButton('Back');
  expect(await screen.findByText('Unpaid')).toBeVisible();
});

it('pays a bill in Arabic with Arabic-Indic digits', async () => {
  const user = await createUserWithBill();
  await launchApp({ route: '/bills', user, preferences: { language: 'ar' } });

  await pressControl('checkbox', /الكهرباء والمياه/);
  await pressButton('ادفع فاتورة واحدة · 612.40 د.إ');
  await fillField('رقم البطاقة', '٤٢٤٢'.repeat(4));
  await fillField('تاريخ الانتهاء', '١٢٣٩');
  await fillField('رمز الأمان', '١٢٣');
  await pressButton('ادفع 612.40 د.إ');

  expect(await screen.findByRole('heading', { name: 'اكتمل الدفع' })).toBeVisible();
});

it("keeps other providers' bills payable during an outage", async () => {
  const user = await createUserWithBill();
  await backend.linkNewAccount(user, 'telecom_a', [{ amountDueFils: 9900, dueDate: DUE_DATE }]);
  await backend.setFault('telecom_a', 'unavailable');

  await launchApp({ route: '/bills', user });

  expect(await screen.findByText(/^Service temporarily unavailable. Last updated/)).toBeVisible();
  expect(screen.getByText('AED 99.00')).toBeVisible();
  expect(screen.getByRole('checkbox')).toHaveTextContent(/Electricity and water/);
});
