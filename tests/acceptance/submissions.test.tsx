import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { BrowserMap } from '@/dev/browser/BrowserMap';
import { backend, launchApp, readDeviceStorage, restartApp } from '../support/app';
import { mockLocation } from '../support/native-mocks/location';
import { mockPhotos } from '../support/native-mocks/photos';
import { failRequest, interceptRequests, setOnline } from '../support/network';
import {
  fillField,
  pressButton,
  pressControl,
  selectOption,
  signOutOnScreen,
} from '../support/user-actions';

const TEXT = 'The bins are so full';

async function fillComplaint(text = TEXT) {
  const user = await backend.signIn();
  await launchApp({ route: '/feedback', user });
  await pressButton('Write to an agency');
  await selectOption('Agency', 'Municipality');
  await pressControl('radio', 'Complaint');
  await fillField('Your message', text);
  return user;
}

async function attachPhoto() {
  await pressButton('Choose photo');
  await screen.findByLabelText('Attached photo');
}

async function submitForm() {
  await pressButton('Submit');
  await screen.findByText('What you sent');
}

async function submitWithLostResponse() {
  interceptRequests((_request, sendRequest) => sendRequest().then(failRequest));
  await pressButton('Submit');
  await screen.findByText(/^We couldn't reach Liwan/);
  interceptRequests(null);
}

async function listRecords(user, path: string) {
  return (await backend.callApi(user, 'GET', path)).items;
}

describe('feedback', () => {
  it('check 11: rejects 5 characters, and gives 20 a submitted ticket with a number', async () => {
    await fillComplaint('Short');
    await pressButton('Submit');
    expect(await screen.findByText('Write at least 10 characters')).toBeVisible();

    await fillField('Your message', TEXT);
    expect(await screen.findByText('20 of 1,000 characters')).toBeVisible();
    await submitForm();

    expect(screen.getByText(/^FB-\d{6}$/)).toBeVisible();
    expect(screen.getByText('Submitted')).toBeVisible();
  });

  it('copies the ticket number', async () => {
    await fillComplaint();
    await submitForm();

    await pressButton('Copy Ticket number');

    expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^FB-\d{6}$/));
  });

  it('shows the not-found screen for a link with a malformed id', async () => {
    await launchApp({ route: '/feedback/unknown', user: await backend.signIn() });

    expect(await screen.findByText('Page not found')).toBeVisible();
  });

  it('lists a new ticket under My tickets', async () => {
    await fillComplaint();
    await submitForm();

    await pressButton('Back');

    expect(await screen.findByText('My tickets')).toBeVisible();
    expect(screen.getByText('Municipality')).toBeVisible();
  });
});

describe('draft', () => {
  it('survives a failed submission and a restart', async () => {
    await fillComplaint();
    await attachPhoto();
    await backend.setFault('municipality', 'unavailable');
    await pressButton('Submit');
    await screen.findByText(/^Service temporarily unavailable/);

    await restartApp('/feedback/new');

    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue(TEXT);
    expect(screen.getByRole('radio', { name: 'Complaint' })).toBeChecked();
    expect(screen.getByLabelText('Attached photo')).toBeVisible();
  });

  it('creates one ticket when it is sent again after a lost response and a restart', async () => {
    const user = await fillComplaint();
    await submitWithLostResponse();

    await restartApp('/feedback/new');
    await submitForm();

    expect(await listRecords(user, '/feedback')).toHaveLength(1);
  });

  it('sends an edit that follows a lost response only after saying that the first arrived', async () => {
    const user = await fillComplaint();
    await submitWithLostResponse();

    await fillField('Your message', 'The bins on Street 12 are full');
    await pressButton('Submit');
    await screen.findByText(/^Your earlier version already arrived as FB-\d{6}/);
    await submitForm();

    const tickets = await listRecords(user, '/feedback');
    expect(tickets).toMatchObject([{ text: 'The bins on Street 12 are full' }, { text: TEXT }]);
  });

  it('is deleted once it is submitted', async () => {
    await fillComplaint();
    await submitForm();

    await restartApp('/feedback/new');

    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('');
  });

  it('can be discarded offline, after confirmation', async () => {
    await fillComplaint();
    await pressButton('Back');
    await pressButton('Write to an agency');
    setOnline(false);

    await pressButton('Discard');
    await pressButton('Discard draft');

    await screen.findByText('Feedback and complaints');
    expect(await readDeviceStorage()).not.toContain(TEXT);
  });

  it('is deleted with its photo on sign-out', async () => {
    await fillComplaint();
    await attachPhoto();
    await restartApp();

    await signOutOnScreen();

    expect(await readDeviceStorage()).not.toContain('feedback-draft');
  });
});

describe('photo', () => {
  it('is resized and converted when a HEIC file is named .jpg', async () => {
    await fillComplaint();

    await attachPhoto();

    expect(mockPhotos.resize).toHaveBeenCalledWith({ height: 1280 });
    expect(mockPhotos.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('appears on the submitted ticket', async () => {
    await fillComplaint();
    await attachPhoto();

    await submitForm();

    const [source] = (await screen.findByLabelText('Attached photo')).props.source;
    expect(source.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  });

  it('is refused when the phone cannot decode the file', async () => {
    mockPhotos.convertedBase64 = null;
    await fillComplaint();

    await pressButton('Choose photo');

    expect(await screen.findByText(/^This file is not a photo we can open/)).toBeVisible();
  });

  it('leaves the text in place when the server refuses it', async () => {
    mockPhotos.convertedBase64 = btoa('not an image');
    await fillComplaint();
    await attachPhoto();

    await pressButton('Submit');

    expect(await screen.findByText(/^We couldn't read the photo/)).toBeVisible();
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue(TEXT);
  });

  it('offers Settings when the camera permission is refused', async () => {
    mockPhotos.isCameraGranted = false;
    await fillComplaint();

    await pressButton('Take photo');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  });
});

describe('violation report', () => {
  async function fillReport() {
    const user = await backend.signIn();
    await launchApp({ route: '/violations/new', user });
    await pressControl('radio', 'Noise');
    await fillField('Description', 'Drilling after midnight');
    return user;
  }

  it('is sent with the current position', async () => {
    const user = await fillReport();
    await screen.findByText(/^The pin is where you are/);

    await submitForm();

    expect(screen.getByText(/^VR-\d{6}$/)).toBeVisible();
    expect(await listRecords(user, '/violations')).toMatchObject([mockLocation.position]);
  });

  it('is sent with a pin placed on the map', async () => {
    const pin = { lat: 25.08, lng: 55.14 };
    const user = await fillReport();

    await act(async () => screen.UNSAFE_getByType(BrowserMap).props.onMapPress(pin));
    await submitForm();

    expect(await listRecords(user, '/violations')).toMatchObject([pin]);
  });

  it('asks for an address when location is denied', async () => {
    mockLocation.permission = 'denied';
    const user = await fillReport();
    const [{ name, lat, lng }] = await listRecords(user, '/addresses?query=marina');
    await pressButton('Submit');
    await screen.findByText('Search for an address or tap the map');

    await fillField('Search for an address', 'marina');
    await pressButton(new RegExp(name.en));
    await submitForm();

    expect(await listRecords(user, '/violations')).toMatchObject([{ lat, lng }]);
  });

  it('points to 999 for emergencies', async () => {
    await launchApp({ route: '/violations', user: await backend.signIn() });

    await pressButton('Call 999');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:999');
  });
});

describe('maintenance request', () => {
  it('is open once a national submits it', async () => {
    await launchApp({ route: '/maintenance', user: await backend.signIn('national@example.com') });

    await pressButton('Request maintenance');
    await pressControl('radio', 'Plumbing');
    await fillField('Description', 'The kitchen tap leaks');
    await submitForm();

    expect(screen.getByText(/^MR-\d{6}$/)).toBeVisible();
    expect(screen.getByText('Open')).toBeVisible();
  });
});
