// Expo compiles this file alone; tsx compiles the files that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { BASE_CONFIG } from './config/base-config';
import { IOS_PRIVACY_MANIFEST } from './config/ios-privacy-manifest';
import { ENGLISH_TEXTS, NATIVE_LOCALES } from './config/system-texts';

const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  ...BASE_CONFIG,
  locales: NATIVE_LOCALES,
  ios: {
    ...BASE_CONFIG.ios,
    buildNumber: BUILD_NUMBER,
    appStoreUrl: process.env.APP_STORE_URL,
    config: { googleMapsApiKey: GOOGLE_MAPS_API_KEY, usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: ['tel'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    },
    privacyManifests: IOS_PRIVACY_MANIFEST,
  },
  android: {
    ...BASE_CONFIG.android,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    config: { googleMaps: { apiKey: GOOGLE_MAPS_API_KEY } },
    // Without it, Android can deliver a prayer or parking reminder an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    ...BASE_CONFIG.plugins,
    './config/with-required-settings.ts',
    './config/with-android-privacy.ts',
    'expo-background-task',
    [
      'expo-calendar',
      {
        calendarPermission: ENGLISH_TEXTS.calendar,
        // Never requested, but the module raises a fatal error at launch without this text.
        remindersPermission: ENGLISH_TEXTS.reminders,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: ENGLISH_TEXTS.camera,
        photosPermission: ENGLISH_TEXTS.photos,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: ENGLISH_TEXTS.faceId }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ENGLISH_TEXTS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
};

export default config;
