import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

const { name, slug, version, scheme, userInterfaceStyle } = productionConfig;

const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  plugins: [],
};

export default config;
