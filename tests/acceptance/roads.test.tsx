import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { backend, launchApp } from '../support/app';
import { mockLocation } from '../support/native-mocks/location';
import { findPushToast } from '../support/push';
import { fillField, pressButton, pressControl } from '../support/user-actions';

it('shows the limit of the current street once location is allowed', async () => {
  mockLocation.permission = 'undetermined';
  await launchApp({ route: '/speed-limits' });

  await pressButton('Use my location');

  expect(await screen.findByText('Sheikh Mohammed bin Rashid Boulevard')).toBeVisible();
  expect(screen.getByLabelText('Speed limit 40 km/h')).toBeVisible();
});

it('shows the limit of a searched street when location is denied', async () => {
  mockLocation.permission = 'denied';
  await launchApp({ route: '/speed-limits' });

  await fillField('Street or area', 'umm suqeim');

  await waitFor(() =>
    expect(screen.getByLabelText(/^Speed limit \d/)).toHaveAccessibleName('Speed limit 90 km/h'),
  );
});

it('shows the accident whose pin was pressed', async () => {
  await launchApp({ route: '/accidents' });

  await pressButton('Airport Road');

  expect(await screen.findByRole('heading', { name: 'Accident' })).toBeVisible();
  // Once in the list, and once in the sheet.
  expect(screen.getAllByText(/hard shoulder/, { includeHiddenElements: true })).toHaveLength(2);
});

it('alerts a subscribed guest to a new accident, and opens the list from the alert', async () => {
  await launchApp({ route: '/settings/notifications' });
  await pressControl('switch', 'Alert me to new accidents');
  await screen.findByRole('switch', { checked: true });

  await backend.callSimulator('POST', '/control/events', {
    type: 'accident_reported',
    payload: {
      id: 'ACC-1',
      reportedAt: new Date().toISOString(),
      severity: 'major',
      location: { ar: 'شارع حصة', en: 'Hessa Street' },
      description: { ar: 'الطريق مغلق.', en: 'The road is closed.' },
      lat: 25.075,
      lng: 55.205,
    },
  });
  await userEvent.press(await findPushToast(/Major accident/));

  expect(await screen.findByText('The road is closed.')).toBeVisible();
});
