import { screen } from '@testing-library/react-native';
import { backend, launchApp } from '../support/app';
import { fillField, payByCard, pressButton } from '../support/user-actions';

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
