import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Reports each state in turn to the listeners that the app has not removed. */
export async function emitAppStates(...appStates: AppStateStatus[]) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  for (const appState of appStates) {
    const listeners = calls
      .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
      .map(([_eventName, listener]) => listener);
    await act(async () => listeners.forEach((listener) => listener(appState)));
  }
}
