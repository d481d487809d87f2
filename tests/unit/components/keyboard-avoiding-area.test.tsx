import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardAvoidingArea } from '@/components/ui/KeyboardAvoidingArea';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const SYSTEM_BARS_HEIGHT = 88;

function emitKeyboardEvent(eventName: string, screenY: number) {
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<KeyboardAvoidingArea testID="area" />);
  const nativeEvent = { layout: { y: 0, height: WINDOW_HEIGHT } };
  fireEvent(screen.getByTestId('area'), 'layout', { nativeEvent, persist: jest.fn() });
  await emitKeyboardEvent('keyboardDidShow', WINDOW_HEIGHT - KEYBOARD_HEIGHT);
});

it("keeps its content above Android's keyboard", () => {
  expect(screen.getByTestId('area')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

it("leaves no gap after Android's keyboard closes", async () => {
  await emitKeyboardEvent('keyboardDidHide', WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT);

  expect(screen.getByTestId('area')).toHaveStyle({ paddingBottom: 0 });
});
