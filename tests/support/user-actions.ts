import { fireEvent, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { TEST_CARD_NUMBERS } from '@/server/dev/test-cards';
import { backend } from './app';

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the text of the field, as a paste does. */
export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Opens a SelectField's wheel and turns it to `optionLabel`. */
export async function selectOption(label: string, optionLabel: string) {
  await pressControl('combobox', label);
  const wheel = screen.getAllByLabelText(label).find((element) => element.props.items);
  const newIndex = wheel.props.items.findIndex((item) => item.label === optionLabel);
  const nativeEvent = { newIndex, newValue: wheel.props.items[newIndex].value };
  fireEvent(wheel, 'change', { nativeEvent });
  await pressControl('combobox', label);
}

/** Completes the Sign-in screen that is showing. */
export async function signInOnScreen(identifier: string) {
  await fillField('Email or mobile number', identifier);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', (await backend.listCodes(identifier)).at(-1));
}

export async function fillCard(cardNumber = TEST_CARD_NUMBERS.succeeds) {
  await fillField('Card number', cardNumber);
  await fillField('Expiry date', '1239');
  await fillField('Security code', '739');
}

/** Completes the card sheet that is showing. */
export async function payByCard(cardNumber?: string) {
  await fillCard(cardNumber);
  await pressButton(/^Pay AED/);
}

export async function payAndCloseReceipt() {
  await payByCard();
  await screen.findByText('Receipt number');
  await pressButton('Done');
}

export async function signOutOnScreen() {
  await pressControl('tab', 'Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}
