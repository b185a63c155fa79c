import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config.ts';

const config: ExpoConfig = {
  ...createAppConfig('..', process.env.API_URL),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
