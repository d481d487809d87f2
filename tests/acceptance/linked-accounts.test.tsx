import { fireEvent, screen } from '@testing-library/react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { backend, launchApp } from '../support/app';
import { createUserWithBill } from '../support/bills';
import { setOnline } from '../support/network';
import { fillField, pressButton, selectOption } from '../support/user-actions';

it('links an account typed in Arabic-Indic digits, under its nickname', async () => {
  await launchApp({ route: '/linked-accounts', user: await backend.signIn() });

  await pressButton('Link an account');
  await selectOption('Provider', 'Fare card');
  await fillField('Account number', '٠٣٦١٢ ٣٤٥٦٧');
  await fillField('Nickname (optional)', 'Commute');
  await pressButton('Verify and link');

  expect(await screen.findByText(/^Commute · .0361234567/)).toBeVisible();
});

it('keeps an unknown account number in its field, with the reason', async () => {
  await launchApp({ route: '/linked-accounts/new', user: await backend.signIn() });

  await fillField('Account number', '2000000000');
  await pressButton('Verify and link');

  expect(await screen.findByText(/^The provider does not recognise this number/)).toBeVisible();
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('2000000000');
});

it('disables linking while offline, with the reason', async () => {
  await launchApp({ route: '/linked-accounts/new', user: await backend.signIn() });

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Verify and link' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to continue.')).toBeVisible();
});

it('deletes an account after confirmation', async () => {
  await launchApp({ route: '/linked-accounts', user: await createUserWithBill() });

  await pressButton('Delete Electricity and water');
  await pressButton('Delete linked account');

  expect(await screen.findByText('No linked accounts yet')).toBeVisible();
});

it('asks for the same confirmation from the swipe action', async () => {
  await launchApp({ route: '/linked-accounts', user: await createUserWithBill() });

  fireEvent.press(await screen.findByText('Delete', { includeHiddenElements: true }));

  expect(await screen.findByText('Delete this linked account?')).toBeVisible();
});

it('mirrors the swipe direction in Arabic', async () => {
  const user = await createUserWithBill();
  await launchApp({ route: '/linked-accounts', user, preferences: { language: 'ar' } });

  await screen.findByText('الكهرباء والمياه');

  expect(screen.UNSAFE_getByType(SwipeListView).props).toMatchObject({
    leftOpenValue: 96,
    disableLeftSwipe: true,
  });
});
