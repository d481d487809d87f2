import path from 'node:path';
import { getConfig, type ExpoConfig } from 'expo/config';

const repositoryRoot = path.join(__dirname, '..');
const { exp: productionConfig } = getConfig(repositoryRoot, { isPublicConfig: true });

const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: productionConfig.icon },
  experiments: { ...productionConfig.experiments, typedRoutes: false },
};

export default config;
