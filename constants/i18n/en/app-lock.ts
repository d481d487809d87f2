export const appLock = {
  title: 'App lock',
  description: 'Face, fingerprint or passcode',
  prompt: "Confirm it's you",
  notEnrolled: "App lock needs a screen lock. Set one up in your phone's Settings first.",
  turnedOff: 'App lock is off because this phone no longer has a screen lock.',
  lockedTitle: 'Liwan is locked',
  lockedMessage: 'Use your face, fingerprint or passcode to continue.',
  unlock: 'Unlock',
  signOutInstead: "Can't unlock? Sign out",
} as const;
