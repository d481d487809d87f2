import { screen } from '@testing-library/react-native';
import { launchApp, restartApp } from '../support/app';
import { setOnline } from '../support/network';
import { fillField, pressButton, selectOption } from '../support/user-actions';

async function trackShipment(trackingNumber: string) {
  await launchApp({ route: '/shipments' });
  await fillField('Tracking number', trackingNumber);
  await pressButton('Track');
}

async function requestRates(weight: string) {
  await launchApp({ route: '/shipping-rates' });
  await selectOption('From', 'Dubai');
  await selectOption('To', 'India');
  await fillField('Weight in kg', weight);
  await pressButton('Show prices');
}

it('shows the events of a tracking number typed with spaces', async () => {
  await trackShipment('rb 123 456 785 gb');

  expect(await screen.findByText('Out for delivery')).toBeVisible();
  expect(screen.getByText('Cleared by customs')).toBeVisible();
});

it('tracks a recent number again after a restart', async () => {
  await trackShipment('ee473124829ae');
  await screen.findByText('Delivered');

  await restartApp('/shipments');
  await pressButton('EE473124829AE');

  expect(await screen.findByText('Delivered')).toBeVisible();
});

it('rejects a tracking number with a wrong check digit', async () => {
  await trackShipment('RB123456786US');

  expect(await screen.findByText(/^Check the tracking number/)).toBeVisible();
});

it('shows the expected format for an unknown number from a link', async () => {
  await launchApp({ route: '/shipments?number=RB123456785US' });

  expect(await screen.findByText('Nothing found for this number')).toBeVisible();
  expect(screen.getByText(/Expected format: 2 letters, 9 digits/)).toBeVisible();
});

it('disables Track while offline, with the reason', async () => {
  await launchApp({ route: '/shipments' });

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Track' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to continue.')).toBeVisible();
});

it('shows the price and delivery time for a weight in Arabic-Indic digits', async () => {
  await requestRates('١٫٥');

  expect(await screen.findByText('AED 88.00')).toBeVisible();
  expect(screen.getByText('Within 9 working days')).toBeVisible();
});

it('names the limit for a weight above it', async () => {
  await requestRates('31');

  expect(await screen.findByText('Enter 30 kg or less')).toBeVisible();
});
