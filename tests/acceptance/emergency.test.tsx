import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp } from '../support/app';
import { interceptRequests, setOnline } from '../support/network';
import { pressButton } from '../support/user-actions';

it.each([
  ['Police', '999'],
  ['Ambulance', '998'],
  ['Fire', '997'],
  ['Electricity and water', '991'],
])('dials %s on an offline first launch', async (name, phoneNumber) => {
  setOnline(false);
  await launchApp({ preferences: { hasCompletedOnboarding: false } });

  await pressButton('Emergency numbers');
  await pressButton(`Call ${name}, ${phoneNumber}`);

  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${phoneNumber}`);
});

it('shows the number when the device cannot make calls', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No dialer'));
  jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false);
  await launchApp({ route: '/emergency' });

  await pressButton('Call Police, 999');

  expect(await screen.findByText(/Dial 999 from a phone/)).toBeVisible();
});

it('shows no error when the user cancels the call', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL: tel:999'));
  await launchApp({ route: '/emergency' });

  await pressButton('Call Police, 999');
  await waitFor(() => expect(Linking.canOpenURL).toHaveBeenCalled());

  expect(screen.queryByText(/Dial 999 from a phone/)).toBeNull();
});

it('dials from the error boundary', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  interceptRequests(async (request, sendRequest) =>
    request.url.endsWith('/weather') ? Response.json({ hours: null }) : sendRequest(),
  );
  await launchApp({ route: '/weather' });
  await screen.findByText('Something went wrong');

  await pressButton('Call Ambulance, 998');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:998');
  errorLog.mockRestore();
});
