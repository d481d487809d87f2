import { useSyncExternalStore, type ReactElement } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  type KeyboardAvoidingViewProps,
} from 'react-native';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Pads on Android too, which draws edge to edge and so does not resize the window. */
export function KeyboardAvoidingArea(props: KeyboardAvoidingViewProps): ReactElement {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      // Android reports a closed keyboard as tall as the system bars, which would leave a gap.
      enabled={Platform.OS === 'ios' || isKeyboardVisible}
    />
  );
}
