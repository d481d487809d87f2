import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { backend, launchApp, setPhoneTime } from '../support/app';
import { createUserWithBill } from '../support/bills';
import { fillField, pressButton, pressControl, signInOnScreen } from '../support/user-actions';

const FIRST_LAUNCH = { preferences: { hasCompletedOnboarding: false } };

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function openCodeEntry() {
  const email = createEmail();
  await launchApp({ route: '/sign-in' });
  await fillField('Email or mobile number', email);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  const [code] = await backend.listCodes(email);
  return { email, code, wrongCode: code === '111111' ? '222222' : '111111' };
}

describe('onboarding', () => {
  it('opens Home for a guest', async () => {
    await launchApp(FIRST_LAUNCH);

    await pressButton('Continue as guest');

    expect(await screen.findByText(/^Sign in to see what is due/)).toBeVisible();
  });

  it('opens Home directly after the code', async () => {
    await launchApp(FIRST_LAUNCH);

    await pressButton('Sign in');
    await signInOnScreen(createEmail());

    expect(await screen.findByText('Link an account to see your bills here.')).toBeVisible();
  });

  it('switches to Arabic and right to left at once', async () => {
    await launchApp(FIRST_LAUNCH);

    await pressControl('radio', 'العربية');

    expect(await screen.findByText('مدخل واحد إلى مدينتك')).toHaveStyle({
      writingDirection: 'rtl',
    });
    expect(screen.toJSON().children[0].props.style).toMatchObject({ direction: 'rtl' });
  });
});

describe('sign-in', () => {
  it('names the fault in a mobile number and keeps the text', async () => {
    await launchApp({ route: '/sign-in' });

    await fillField('Email or mobile number', '050 123');
    await pressButton('Send code');

    expect(await screen.findByText(/^Enter a mobile number such as/)).toBeVisible();
    expect(screen.getByLabelText('Email or mobile number')).toHaveDisplayValue('050 123');
  });

  it('sends one code for a double tap', async () => {
    const email = createEmail();
    await launchApp({ route: '/sign-in' });
    await fillField('Email or mobile number', email);

    const sendButton = screen.getByRole('button', { name: 'Send code' });
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);

    await screen.findByLabelText('6-digit code');
    expect(await backend.listCodes(email)).toHaveLength(1);
  });

  it('accepts a pasted code with a space and a direction mark', async () => {
    const { code } = await openCodeEntry();

    await fillField('6-digit code', `\u200f${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Link an account to see your bills here.')).toBeVisible();
  });

  it('shows the lock message after the fifth wrong code', async () => {
    const { email, wrongCode } = await openCodeEntry();
    const { requestId } = await backend.callApi(null, 'POST', '/auth/code', { identifier: email });
    const verification = { requestId, code: wrongCode };
    await Promise.allSettled(
      [1, 2, 3, 4].map(() => backend.callApi(null, 'POST', '/auth/verify', verification)),
    );

    await fillField('6-digit code', wrongCode);

    expect(await screen.findByText('Too many wrong codes. Try again in 15 minutes.')).toBeVisible();
  });

  it('keeps a wrong code in its field, with the reason', async () => {
    const { wrongCode } = await openCodeEntry();

    await fillField('6-digit code', wrongCode);

    expect(await screen.findByText(/^That code is not right/)).toBeVisible();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(wrongCode);
  });

  it('offers a new code only after the countdown', async () => {
    await openCodeEntry();
    expect(screen.getByText(/^Send a new code in 0:\d\d$/)).toBeVisible();

    setPhoneTime(Date.now() + 30_000);

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});

describe('route guard', () => {
  it('returns a guest to a deep link with its parameters', async () => {
    await launchApp({ route: '/linked-accounts/new?provider=toll' });

    await signInOnScreen(createEmail());

    expect(await screen.findByText('The 8 digits of your toll account')).toBeVisible();
  });

  it('goes back from the destination without passing Sign-in', async () => {
    await launchApp();
    await pressButton('Utilities & Bills');
    await pressButton('Linked accounts');
    await signInOnScreen(createEmail());
    await screen.findByText('No linked accounts yet');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Utilities & Bills' })).toBeVisible();
  });

  it('returns to a tab after an expired session', async () => {
    const user = await createUserWithBill();
    await launchApp({ user });
    await screen.findByText('Pay all');
    await backend.callApi(user, 'DELETE', '/auth/session');

    await pressControl('tab', 'Bills');
    await signInOnScreen(user.identifier);

    expect(await screen.findByRole('checkbox', { name: /Electricity and water/ })).toBeVisible();
  });

  it('closes the screen of an expired session when another user signs in', async () => {
    const user = await backend.signIn();
    await launchApp({ user, route: '/profile' });
    await pressButton(/Full name/);
    await backend.callApi(user, 'DELETE', '/auth/session');
    await pressButton('Save');

    await signInOnScreen(createEmail());

    expect(await screen.findByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
  });

  it('returns another user to a screen that they opened after the session expired', async () => {
    const user = await backend.signIn();
    await backend.callApi(user, 'DELETE', '/auth/session');
    await launchApp({ user });
    await screen.findByText(/^Sign in to see what is due/);
    await pressButton('Utilities & Bills');
    await pressButton('Linked accounts');

    await signInOnScreen(createEmail());

    expect(await screen.findByText('No linked accounts yet')).toBeVisible();
  });
});
