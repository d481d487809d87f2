export const mockScreenLock = { isEnrolled: true, acceptsUser: true };

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => (mockScreenLock.isEnrolled ? 1 : 0),
  authenticateAsync: jest.fn(async () =>
    mockScreenLock.acceptsUser ? { success: true } : { success: false, error: 'user_cancel' },
  ),
}));

beforeEach(() => {
  mockScreenLock.isEnrolled = true;
  mockScreenLock.acceptsUser = true;
});
