const INITIAL_STATE = {
  permission: 'granted' as 'granted' | 'denied' | 'undetermined',
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' as 'granted' | 'denied',
  /** Downtown. With null, the position never arrives. */
  position: { lat: 25.1972, lng: 55.2744 } as { lat: number; lng: number } | null,
};

export const mockLocation = { ...INITIAL_STATE };

jest.mock('expo-location', () => {
  async function getForegroundPermissionsAsync() {
    const status = mockLocation.permission;
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  }
  return {
    Accuracy: { Balanced: 3, High: 4 },
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync: jest.fn(() => {
      if (mockLocation.permission === 'undetermined') {
        mockLocation.permission = mockLocation.promptAnswer;
      }
      return getForegroundPermissionsAsync();
    }),
    getCurrentPositionAsync: () =>
      new Promise((resolve) => {
        const { position } = mockLocation;
        if (position) {
          resolve({ coords: { latitude: position.lat, longitude: position.lng } });
        }
      }),
  };
});

beforeEach(() => {
  Object.assign(mockLocation, INITIAL_STATE);
});
