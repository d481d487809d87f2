import { screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { shareAsync } from 'expo-sharing';
import { Appearance, AppState, Linking } from 'react-native';
import { PALETTES } from '@/constants/theme';
import { showToast } from '@/stores/toast-store';
import { backend, launchApp, readDeviceStorage, restartApp, waitUntilCached } from '../support/app';
import { emitAppStates } from '../support/app-state';
import { mockFiles } from '../support/native-mocks/file-system';
import { mockScreenLock } from '../support/native-mocks/local-authentication';
import { interceptRequests, setOnline } from '../support/network';
import {
  fillField,
  pressButton,
  pressControl,
  signInOnScreen,
  signOutOnScreen,
} from '../support/user-actions';

function getUser(user) {
  return backend.callApi(user, 'GET', '/me');
}

async function requestContactCode(label: string, identifier: string) {
  await fillField(label, identifier);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  return (await backend.listCodes(identifier)).at(-1);
}

describe('settings', () => {
  it("applies a guest's theme to the app and to native UI", async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await launchApp({ route: '/profile' });

    await pressControl('radio', 'Dark');

    expect(screen.getByText('Theme')).toHaveStyle({ color: PALETTES.dark.text });
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('keeps the text size after a restart', async () => {
    await launchApp({ route: '/profile' });
    await pressControl('radio', 'Largest');

    await restartApp('/profile');

    expect(await screen.findByText('Text size')).toHaveStyle({ fontSize: 19.5 });
  });

  it("gives the server the app's language after sign-in", async () => {
    const user = await backend.signIn();
    await backend.callApi(user, 'PATCH', '/me', { language: 'ar' });
    await launchApp({ route: '/sign-in' });

    await signInOnScreen(user.identifier);

    await waitFor(async () => expect((await getUser(user)).language).toBe('en'));
  });

  it('gives the server a language chosen offline once the phone is online', async () => {
    const user = await backend.signIn();
    await launchApp({ user, route: '/profile' });
    await screen.findByText('Personal details');
    setOnline(false);
    await pressControl('radio', 'العربية');

    setOnline(true);

    await waitFor(async () => expect((await getUser(user)).language).toBe('ar'));
  });
});

describe('personal details', () => {
  it('shows a saved name on Profile', async () => {
    await launchApp({ user: await backend.signIn(), route: '/profile' });

    await pressButton(/Full name/);
    await fillField('Full name', 'Lina Karam');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Lina Karam/ })).toBeVisible();
  });

  it('check 9: keeps the old mobile after a wrong code and saves the new one after the right code', async () => {
    const user = await backend.signIn('+971501110001');
    await launchApp({ user, route: '/profile' });
    await pressButton(/Mobile number/);
    const code = await requestContactCode('New mobile number', '+971501110002');

    await fillField('6-digit code', code === '111111' ? '222222' : '111111');
    await screen.findByText(/^That code is not right/);
    expect((await getUser(user)).mobile).toBe('+971501110001');

    await fillField('6-digit code', code);
    await pressButton('Done');
    expect(await screen.findByRole('button', { name: /\+971\s50\s111\s0002/ })).toBeVisible();
  });

  it('refuses a mobile number as the new email address', async () => {
    await launchApp({ user: await backend.signIn(), route: '/account/email' });

    await fillField('New email address', '050 111 0003');
    await pressButton('Send code');

    expect(await screen.findByText(/^Enter a full email address/)).toBeVisible();
  });

  it('offers to sign out other devices after a contact change', async () => {
    const otherDevice = await backend.signIn();
    const user = await backend.signIn(otherDevice.identifier);
    await launchApp({ user, route: '/account/email' });
    const code = await requestContactCode('New email address', `new-${user.identifier}`);
    await fillField('6-digit code', code);

    await pressButton('Sign out all other devices');
    await pressButton('Yes, sign out');

    await screen.findByText('Signed out');
    await expect(getUser(otherDevice)).rejects.toThrow('status 401');
  });
});

it('signs out one other device', async () => {
  const otherDevice = await backend.signIn();
  const user = await backend.signIn(otherDevice.identifier);
  await launchApp({ user, route: '/account/devices' });

  await pressButton('Sign out Unknown device');
  await pressButton('Yes, sign out');

  await waitFor(() => expect(screen.getAllByText('Unknown device')).toHaveLength(1));
  await expect(getUser(otherDevice)).rejects.toThrow('status 401');
});

describe('data export', () => {
  async function exportData(user) {
    await launchApp({ user, route: '/profile' });
    await pressButton('Export my data');
    await pressButton('Export and share');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    return jest.mocked(shareAsync).mock.calls[0][0];
  }

  it("shares a JSON file with the user's records", async () => {
    const user = await backend.signIn();
    const { accountNumber } = await backend.linkNewAccount(user, 'municipality');

    const uri = await exportData(user);

    expect(JSON.parse(mockFiles.get(uri)).records).toMatchObject({
      users: [{ email: user.identifier, createdAt: expect.stringMatching(/Z$/) }],
      linkedAccounts: [{ accountNumber }],
    });
  });

  it('removes the file at sign-out', async () => {
    const uri = await exportData(await backend.signIn());

    await pressButton('Back');
    await signOutOnScreen();

    expect(mockFiles.has(uri)).toBe(false);
  });
});

it('deletes the account from the server and the phone after a confirmation', async () => {
  const user = await backend.signIn();
  await launchApp({ user, route: '/profile' });
  await waitUntilCached(user.identifier);

  await pressButton('Delete account');
  await screen.findByText('What is kept');
  await pressButton('Delete account');
  await pressButton('Yes, delete my account');

  await screen.findByText('Your account was deleted');
  expect(screen.getByText('You are browsing as a guest')).toBeVisible();
  expect(await readDeviceStorage()).not.toContain(user.userId);
  expect((await backend.signIn(user.identifier)).userId).not.toBe(user.userId);
});

describe('app lock', () => {
  /** Turns the lock on, after which the phone refuses each prompt. */
  async function launchWithAppLock() {
    await launchApp({ user: await backend.signIn(), route: '/profile' });
    await pressControl('switch', 'App lock');
    await screen.findByRole('switch', { name: 'App lock', checked: true });
    mockScreenLock.acceptsUser = false;
  }

  it('locks at launch and still dials emergency numbers', async () => {
    await launchWithAppLock();

    await restartApp();
    await pressButton(/999/);

    expect(screen.queryByRole('tab')).toBeNull();
    expect(Linking.openURL).toHaveBeenCalledWith('tel:999');
  });

  it('hides an open sheet after a return from the background', async () => {
    await launchWithAppLock();
    await pressButton('Sign out');
    const sheetTitle = await screen.findByText('Sign out of Liwan?');

    await emitAppStates('background', 'active');

    expect(sheetTitle).not.toBeVisible();
  });

  it('keeps typed text until the user unlocks', async () => {
    await launchWithAppLock();
    await pressButton(/Full name/);
    await fillField('Full name', 'Lina');
    await emitAppStates('background', 'active');

    mockScreenLock.acceptsUser = true;
    await pressButton('Unlock');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Lina');
  });

  it('does not reopen a prompt that the user cancelled', async () => {
    await launchWithAppLock();
    jest.mocked(authenticateAsync).mockClear();

    await emitAppStates('background', 'active', 'inactive', 'active');

    expect(authenticateAsync).toHaveBeenCalledTimes(1);
  });

  it('prompts only in the foreground after a background launch', async () => {
    await launchWithAppLock();
    jest.mocked(authenticateAsync).mockClear();
    AppState.currentState = 'background';
    await restartApp();
    AppState.currentState = 'active';
    expect(authenticateAsync).not.toHaveBeenCalled();

    await emitAppStates('active');

    expect(authenticateAsync).toHaveBeenCalledTimes(1);
  });

  it("closes the user's screens at a sign-out from the lock screen", async () => {
    await launchWithAppLock();
    await pressButton('Help');
    await emitAppStates('background', 'active');

    await pressButton("Can't unlock? Sign out");

    expect(await screen.findByText('You are browsing as a guest')).toBeVisible();
  });

  it('discards a waiting toast at a sign-out from the lock screen', async () => {
    await launchWithAppLock();
    await emitAppStates('background', 'active');
    showToast('New traffic fine', 'info');

    await pressButton("Can't unlock? Sign out");

    await screen.findByText('You are browsing as a guest');
    expect(screen.queryByText('New traffic fine')).toBeNull();
  });

  it("turns itself off once the phone's screen lock is removed", async () => {
    await launchWithAppLock();
    mockScreenLock.isEnrolled = false;

    await emitAppStates('background', 'active');

    expect(await screen.findByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  it('stays off on a phone without a screen lock', async () => {
    mockScreenLock.isEnrolled = false;
    await launchApp({ user: await backend.signIn(), route: '/profile' });

    await pressControl('switch', 'App lock');

    expect(await screen.findByText(/^App lock needs a screen lock/)).toBeVisible();
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });
});

describe('an app below the minimum version', () => {
  async function launchOutdatedApp() {
    const home = await backend.callApi(null, 'GET', '/home');
    interceptRequests(async (request, sendRequest) =>
      request.url.endsWith('/home')
        ? Response.json({ ...home, minimumAppVersion: '99.0.0' })
        : sendRequest(),
    );
    await launchApp();
    await screen.findByRole('button', { name: 'Update now' });
  }

  it('shows only the update screen and emergency numbers', async () => {
    await launchOutdatedApp();

    expect(screen.getByRole('button', { name: /999/ })).toBeVisible();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('says what to do when the store cannot be opened', async () => {
    await launchOutdatedApp();
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No app handles the URL'));

    await pressButton('Update now');

    expect(await screen.findByText(/^Open your phone's app store/)).toBeVisible();
  });
});
