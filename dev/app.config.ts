// Expo compiles this file alone; tsx compiles the files that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { BASE_CONFIG } from '../config/base-config';

const config: ExpoConfig = {
  ...BASE_CONFIG,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: BASE_CONFIG.icon },
  experiments: { ...BASE_CONFIG.experiments, typedRoutes: false },
};

export default config;
