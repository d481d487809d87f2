import { TextInput } from 'react-native';

/** The bottom sheet calls `currentlyFocusedInput`, which react-native-web does not implement. */
export function addMissingTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
