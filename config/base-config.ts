import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const BRAND_COLOR = '#F2A541';
const APPLICATION_ID = 'app.liwan.city';

// Paths are absolute because the dev project has its own root.
function getImagePath(fileName: string): string {
  return path.join(__dirname, '..', 'assets', 'images', fileName);
}

/** The identity and look that store builds and the dev project share. */
export const BASE_CONFIG = {
  name: 'Liwan',
  slug: 'liwan',
  scheme: 'liwan',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getImagePath('icon.png'),
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: getImagePath('adaptive-icon.png'),
      monochromeImage: getImagePath('adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The app's language setting alone decides the layout direction.
    ['expo-localization', { supportsRTL: false, allowDynamicLocaleChangesAndroid: true }],
    [
      'expo-splash-screen',
      { image: getImagePath('splash-icon.png'), imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: getImagePath('notification-icon.png'), color: BRAND_COLOR }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
} satisfies ExpoConfig;
