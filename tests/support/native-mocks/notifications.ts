export const mockNotifications = {
  isPermissionGranted: true,
  scheduled: new Map(),
  /** The requests that the system showed at once. */
  presented: [],
  lastResponse: null,
  responseListeners: new Set<(response: object) => void>(),
};

/** Taps a notification. While the app is not running, the next launch is the result of the tap. */
export function tapNotification(request: object) {
  const response = { notification: { request } };
  mockNotifications.lastResponse = response;
  mockNotifications.responseListeners.forEach((listener) => listener(response));
}

jest.mock('expo-notifications', () => {
  async function getPermissionsAsync() {
    return { granted: mockNotifications.isPermissionGranted, canAskAgain: false };
  }
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync,
    requestPermissionsAsync: getPermissionsAsync,
    getAllScheduledNotificationsAsync: async () => [...mockNotifications.scheduled.values()],
    scheduleNotificationAsync: async (request) =>
      request.trigger.date
        ? mockNotifications.scheduled.set(request.identifier, request)
        : mockNotifications.presented.push(request),
    cancelScheduledNotificationAsync: async (identifier) =>
      mockNotifications.scheduled.delete(identifier),
    dismissAllNotificationsAsync: async () => {
      mockNotifications.presented = [];
    },
    getLastNotificationResponse: () => mockNotifications.lastResponse,
    clearLastNotificationResponse: () => {
      mockNotifications.lastResponse = null;
    },
    addNotificationResponseReceivedListener: (listener) => {
      mockNotifications.responseListeners.add(listener);
      return { remove: () => mockNotifications.responseListeners.delete(listener) };
    },
  };
});

beforeEach(() => {
  mockNotifications.isPermissionGranted = true;
  mockNotifications.scheduled.clear();
  mockNotifications.presented = [];
  mockNotifications.lastResponse = null;
});
