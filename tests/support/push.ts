import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { sentRequests } from './network';

/** The app polls only after the server has its push token. */
export async function waitUntilRegistered() {
  await waitFor(() => expect(sentRequests).toContainEqual(expect.stringMatching(/\/poll$/)));
}

/** Returns to the foreground until the toast shows, which is faster than the poll interval. */
export function findPushToast(text: string | RegExp) {
  return waitFor(
    () => {
      focusManager.onFocus();
      return screen.getByRole('button', { name: text });
    },
    { interval: 250 },
  );
}
