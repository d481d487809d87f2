export const deviceCalendar = {
  add: 'Add to calendar',
  added: 'Added to your calendar',
  already_added: 'This is already in your calendar',
  permission_denied: 'Liwan needs permission to use your calendar.',
  failed: "Couldn't add this. Check that your phone has a calendar set up.",
} as const;
