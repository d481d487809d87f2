export const mockNotifications = { isPermissionGranted: true, scheduled: new Map() };

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async () => null,
  requestPermissionsAsync: async () => ({ granted: mockNotifications.isPermissionGranted }),
  getAllScheduledNotificationsAsync: async () => [...mockNotifications.scheduled.values()],
  scheduleNotificationAsync: async (request) =>
    mockNotifications.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) =>
    mockNotifications.scheduled.delete(identifier),
}));

beforeEach(() => {
  mockNotifications.isPermissionGranted = true;
  mockNotifications.scheduled.clear();
});
