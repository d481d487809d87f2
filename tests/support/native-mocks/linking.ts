import { Linking } from 'react-native';

export const mockLaunch = { url: 'liwan:///' };

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (route: string) => `liwan://${route}`,
  getLinkingURL: () => mockLaunch.url,
  getInitialURL: async () => mockLaunch.url,
  addEventListener: () => ({ remove: () => undefined }),
}));

// On Android, expo-router reads the launch URL from React Native.
beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockImplementation(async () => mockLaunch.url);
});
