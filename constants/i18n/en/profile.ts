export const profile = {
  guestTitle: 'You are browsing as a guest',
  guestMessage: 'With an account you can pay bills and fines and follow your records.',
  unnamedTitle: 'Your account',
  memberSince: 'With Liwan since {{month}}',
  notAdded: 'Not added yet',
  nationalId: 'Emirates ID',
  verified: 'Verified',
  sections: {
    personalDetails: 'Personal details',
    services: 'My services',
    settings: 'Settings',
    security: 'Security and privacy',
    about: 'About Liwan',
  },
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  textSize: 'Text size',
  textSizes: {
    standard: 'Standard',
    large: 'Large',
    largest: 'Largest',
  },
  version: 'Version',
  signOutTitle: 'Sign out of Liwan?',
  signOutMessage:
    'Your drafts, personal reminders and offline records are removed from this phone. Your account stays as it is.',
  confirmSignOut: 'Yes, sign out',
} as const;
