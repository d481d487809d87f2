import { screen } from '@testing-library/react-native';
import { backend, launchApp } from '../support/app';
import { fillField, payAndCloseReceipt, payByCard, pressButton } from '../support/user-actions';

it.each([
  ['Ghaith Foundation', 'Food parcels'],
  ['Manara Foundation', 'School fees'],
])('gives a typed amount to %s from its tile to a receipt', async (foundation, programme) => {
  await launchApp({ user: await backend.signIn() });
  await pressButton('General');
  await pressButton(new RegExp(`Donate to ${foundation}`));
  expect(await screen.findByText(programme)).toBeVisible();

  await fillField('Amount', '١٩٫٩٩');
  await pressButton('Donate · AED 19.99');
  await payByCard();

  await screen.findByText('Receipt number');
  expect(screen.getByText(`Donation to ${foundation}`)).toBeVisible();
});

it('clears the amount after its receipt', async () => {
  await launchApp({ route: '/donations/charity_a', user: await backend.signIn() });
  await fillField('Amount', '25');
  await pressButton('Donate · AED 25.00');

  await payAndCloseReceipt();

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
});
