const CONNECTED_STATE = { isConnected: true, isInternetReachable: true };
const mockNetwork = { state: CONNECTED_STATE, listeners: new Set<(state: object) => void>() };

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener(listener) {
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
