export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';
export { RootNavigator as default } from '@/components/root/RootNavigator';

/** Puts the tabs beneath a screen that a deep link opens, so that Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };
