import { screen } from '@testing-library/react-native';
import { createVehicleOwner } from '@/dev/backend/vehicles';
import { backend, launchApp } from '../support/app';
import {
  fillField,
  payAndCloseReceipt,
  pressButton,
  pressControl,
  signInOnScreen,
} from '../support/user-actions';

it('check 10: a guest who taps Fines signs in and returns to Fines', async () => {
  await launchApp();
  await pressButton('Driving');
  await pressButton(/^Traffic fines/);

  await signInOnScreen('driver@example.com');

  expect(await screen.findByRole('button', { name: 'Find fines' })).toBeVisible();
});

it("pays the selected fine of the user's vehicle and leaves the other open", async () => {
  const user = await createVehicleOwner(backend);
  const { plate } = user.vehicle;
  await backend.callSimulator('POST', '/control/fines', { plate, amountFils: 30_000 });
  await backend.callSimulator('POST', '/control/fines', { plate, amountFils: 60_000 });
  await launchApp({ route: '/categories/driving', user });

  await pressButton(/^Traffic fines/);
  await pressControl('radio', plate);
  await pressControl('checkbox', /AED 300.00/);
  await pressButton('Pay 1 fine · AED 300.00');
  await payAndCloseReceipt();

  expect(await screen.findByText('Paid')).toBeVisible();
  expect(screen.getByRole('checkbox')).toHaveTextContent(/AED 600.00/);
});

it('finds fines by a licence number typed in Arabic-Indic digits', async () => {
  await launchApp({ route: '/fines', user: await backend.signIn() });

  await pressControl('radio', 'By driving licence');
  await fillField('Driving licence number', '٢١٢٣٤٥٦');
  await pressButton('Find fines');

  expect(await screen.findByText('Using a phone while driving')).toBeVisible();
});

it('says that a plate is unknown in the emirate of the link', async () => {
  await launchApp({ route: '/fines?plate=K48213&emirate=ajman', user: await backend.signIn() });

  expect(await screen.findByText('No vehicle has this plate')).toBeVisible();
});
