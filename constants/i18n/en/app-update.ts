export const appUpdate = {
  title: 'Update Liwan to continue',
  message: 'This version is no longer supported. Your account and records are not affected.',
  openStore: 'Update now',
  storeUnavailable: "Open your phone's app store and search for Liwan.",
} as const;
