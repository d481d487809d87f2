import { screen, waitFor } from '@testing-library/react-native';
import { backend, launchApp, setPhoneTime } from '../support/app';
import { fillField, pressButton } from '../support/user-actions';

const UNAVAILABLE_MESSAGE = 'Service temporarily unavailable';

/** Opens a month that the server has not cached, so that the request reaches the agency. */
async function openPrayerTimesDuringOutage(year: number) {
  setPhoneTime(`${year}-01-10T08:00:00Z`);
  await backend.setFault('islamic_affairs', 'unavailable');
  await launchApp();
  await pressButton('Islam');
  await pressButton(/Prayer times/);
  await screen.findByText(/^We will keep trying/);
}

it("marks the agency's service and its tile, and no other tile", async () => {
  await openPrayerTimesDuringOutage(2040);

  await pressButton('Back');
  expect(screen.getByRole('button', { name: /Prayer times/ })).toHaveTextContent(
    UNAVAILABLE_MESSAGE,
    { exact: false },
  );

  await pressButton('Back');
  expect(screen.getByRole('button', { name: /unavailable/ })).toHaveTextContent(/Islam/);
});

it('loads the screen by itself once the agency is back', async () => {
  await openPrayerTimesDuringOutage(2041);

  await backend.clearFaults();

  expect(await screen.findByText('Sunrise')).toBeVisible();
});

it('reports a failed search once', async () => {
  await launchApp({ route: '/fines', user: await backend.signIn() });
  await backend.setFault('police', 'unavailable');

  await fillField('Plate', 'K 48213');
  await pressButton('Find fines');

  await screen.findByText(/^We will keep trying/);
  expect(screen.getAllByText(UNAVAILABLE_MESSAGE)).toHaveLength(1);
});

it('clears the mark of an earlier search once a later search recovers', async () => {
  await launchApp({ user: await backend.signIn() });
  await pressButton('Driving');
  await pressButton(/Traffic fines/);
  await backend.setFault('police', 'unavailable');
  for (const plate of ['K 48213', 'P 77120']) {
    await fillField('Plate', plate);
    await pressButton('Find fines');
    await screen.findByText(/^We will keep trying/);
  }

  await backend.clearFaults();
  await pressButton('Retry');
  await screen.findByText('Fines to pay');
  await pressButton('Back');

  expect(screen.queryAllByText(UNAVAILABLE_MESSAGE)).toHaveLength(0);
});

it('clears the mark after 30 seconds without a further failure', async () => {
  await openPrayerTimesDuringOutage(2042);
  await pressButton('Back');

  setPhoneTime(Date.now() + 30_000);

  await waitFor(() => expect(screen.queryAllByText(UNAVAILABLE_MESSAGE)).toHaveLength(0));
});
