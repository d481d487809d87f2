import { screen } from '@testing-library/react-native';
import { createVehicleOwner } from '@/dev/backend/vehicles';
import { LOCALES } from '@/services/locale';
import { backend, launchApp } from '../support/app';
import {
  fillField,
  payAndCloseReceipt,
  pressButton,
  pressControl,
  selectOption,
} from '../support/user-actions';

async function openVehicle(user) {
  await launchApp({ route: `/vehicles/${user.vehicle.id}`, user });
}

it('adds a vehicle of another emirate', async () => {
  await launchApp({ route: '/vehicles', user: await backend.signIn() });

  await pressButton('Add a vehicle');
  await selectOption('Emirate', 'Sharjah');
  await fillField('Plate', '3-40918');
  await fillField('Traffic file number', '10123456');
  await pressButton('Verify and add');

  expect(await screen.findByText('Sharjah 3 40918')).toBeVisible();
});

it('renews a vehicle once the fine that blocks it is paid', async () => {
  const user = await createVehicleOwner(backend);
  const { plate, renewalTerms } = user.vehicle;
  await backend.callSimulator('POST', '/control/fines', { plate, amountFils: 30_000 });
  await launchApp({ route: '/categories/driving', user });

  await pressButton(/^Vehicle renewal/);
  await pressButton(new RegExp(plate));
  await pressButton(/^Pay the unpaid fines/);
  await pressControl('checkbox', /AED 300.00/);
  await pressButton(/^Pay 1 fine/);
  await payAndCloseReceipt();
  await pressButton('Back');
  await pressButton('Renew registration');
  await payAndCloseReceipt();

  expect(await screen.findByText('It is too early to renew')).toBeVisible();
  expect(screen.getByText(LOCALES.en.formatDate(renewalTerms.newExpiry))).toBeVisible();
});

it('leads from a missing test to the testing centres', async () => {
  await openVehicle(await createVehicleOwner(backend, { ageYears: 6 }));

  await pressButton(/^Find a testing centre/);

  expect(await screen.findByRole('heading', { name: /testing centres/i })).toBeVisible();
});

it('shows the stored vehicle without Renew during an outage', async () => {
  const user = await createVehicleOwner(backend);
  await backend.setFault('transport', 'unavailable');

  await openVehicle(user);

  expect(await screen.findByText(/^Service temporarily unavailable. Last updated/)).toBeVisible();
  expect(screen.getByText(user.vehicle.plate)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Renew registration' })).toBeNull();
});

it('removes a vehicle after confirmation', async () => {
  await openVehicle(await createVehicleOwner(backend));

  await pressButton('Remove vehicle');
  await pressButton('Remove from Liwan');

  expect(await screen.findByText('No vehicles yet')).toBeVisible();
});
