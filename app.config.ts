import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BRAND_COLOR = '#F2A541';
const APPLICATION_ID = 'app.liwan.city';

// Paths are absolute because the dev project in dev/ extends this configuration.
function getAssetPath(relativePath: string): string {
  return path.join(__dirname, 'assets', relativePath);
}

const config: ExpoConfig = {
  name: 'Liwan',
  slug: 'liwan',
  scheme: 'liwan',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('images/icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { googleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY, usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('images/adaptive-icon.png'),
      monochromeImage: getAssetPath('images/adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    config: { googleMaps: { apiKey: process.env.GOOGLE_MAPS_API_KEY } },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-secure-store',
    // The app's language setting alone decides the layout direction.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('images/splash-icon.png'),
        imageWidth: 120,
        backgroundColor: BRAND_COLOR,
      },
    ],
    [
      'expo-notifications',
      { icon: getAssetPath('images/notification-icon.png'), color: BRAND_COLOR },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
