export const account = {
  name: {
    title: 'Your name',
    label: 'Full name',
    introduction:
      'Liwan greets you by this name. Changing it does not change your records with any agency.',
    saved: 'Name saved',
  },
  email: {
    label: 'Email address',
    newValue: 'New email address',
    saved: 'Email address saved',
  },
  mobile: {
    label: 'Mobile number',
    newValue: 'New mobile number',
    saved: 'Mobile number saved',
  },
  contact: {
    addIntroduction:
      'Add a second way to sign in. We will send a 6-digit code to check that it is yours.',
    changeIntroduction:
      'We will send a 6-digit code to the new one. Your account keeps {{currentValue, ltr}} until you confirm the code.',
    savedMessage: 'You can now sign in with {{value, ltr}}.',
    otherDevices:
      'You are still signed in on other devices. Sign them out if you lost a phone or someone else had access.',
  },
  devices: {
    title: 'Signed-in devices',
    introduction: 'Sign out any device that you do not recognise or no longer use.',
    unknownDevice: 'Unknown device',
    current: 'This device',
    activity: 'Since {{signedInAt}}\nLast used {{lastUsedDate, date}}',
    signOutDevice: 'Sign out {{name}}',
    signOutDeviceTitle: 'Sign out that device?',
    signOutOthers: 'Sign out all other devices',
    signOutOthersTitle: 'Sign out all other devices?',
    signOutMessage:
      'Signing in there again will need a new code. You stay signed in on this phone.',
    signedOut: 'Signed out',
  },
} as const;
