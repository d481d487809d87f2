const CONNECTED_STATE = { isConnected: true, isInternetReachable: true };
const mockNetwork = { state: CONNECTED_STATE, listeners: new Set<(state: object) => void>() };
const mockConfiguration = { reachabilityShouldRun: () => true };

jest.mock('@react-native-community/netinfo', () => ({
  configure: (options) => Object.assign(mockConfiguration, options),
  addEventListener(listener) {
    if (mockConfiguration.reachabilityShouldRun()) {
      throw new Error('NetInfo polls a third-party server unless reachabilityShouldRun is false');
    }
    mockNetwork.listeners.add(listener);
    listener(mockNetwork.state);
    return () => mockNetwork.listeners.delete(listener);
  },
}));

export function emitNetworkState(state: typeof CONNECTED_STATE) {
  mockNetwork.state = state;
  mockNetwork.listeners.forEach((listener) => listener(state));
}

beforeEach(() => emitNetworkState(CONNECTED_STATE));
