import { withDangerousMod, type ConfigPlugin, type Mod } from 'expo/config-plugins';

const requireMapsApiKey: Mod<unknown> = (modConfig) => {
  if (!process.env.GOOGLE_MAPS_API_KEY) {
    throw new Error('GOOGLE_MAPS_API_KEY must be set: without it, every map crashes the app');
  }
  return modConfig;
};

/** Stops a production bundle that has no HTTPS API, and a native project that has no maps key. */
const withRequiredSettings: ConfigPlugin = (config) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is ${apiUrl}`);
  }
  const iosConfig = withDangerousMod(config, ['ios', requireMapsApiKey]);
  return withDangerousMod(iosConfig, ['android', requireMapsApiKey]);
};

export default withRequiredSettings;
