import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/app';
import { setOnline } from '../support/network';
import { fillField, pressButton } from '../support/user-actions';

it('finds a service offline by a word in the other language', async () => {
  setOnline(false);
  await launchApp();

  await pressButton('Search services');
  await fillField('Search services', 'الصلاه');

  expect(await screen.findByRole('button', { name: /Prayer times/ })).toBeVisible();
});

it('lists recently used services under an empty search', async () => {
  await launchApp({ route: '/search' });
  await fillField('Search services', 'ambulance');
  await pressButton('Emergency numbers');
  await pressButton('Back');

  await pressButton('Clear search');

  expect(await screen.findByText('Recently used')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Emergency numbers' })).toBeVisible();
});

it('suggests the categories when nothing matches', async () => {
  await launchApp({ route: '/search' });

  await fillField('Search services', 'zzzzzz');

  expect(await screen.findByText(/^No service matches “zzzzzz”/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Driving' })).toBeVisible();
});

it('offers Home for an unknown link', async () => {
  await launchApp({ route: '/unknown' });

  await pressButton('Go to Home');

  expect(await screen.findByText('Services')).toBeVisible();
});
