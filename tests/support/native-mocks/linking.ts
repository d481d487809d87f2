export const mockLaunch = { url: 'liwan:///' };

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (route: string) => `liwan://${route}`,
  getLinkingURL: () => mockLaunch.url,
  getInitialURL: async () => mockLaunch.url,
  addEventListener: () => ({ remove: () => undefined }),
}));
