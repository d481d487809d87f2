export const reminders = {
  channelName: 'Reminders',
  permissionDenied: 'Reminders need permission to send notifications.',
} as const;
