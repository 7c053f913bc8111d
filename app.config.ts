import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { URL_SCHEME } from './lib/routes';
import { COLORS } from './lib/theme/colors';
import { version } from './package.json';

const APPLICATION_ID = 'app.daybound';

const config: ExpoConfig = {
  name: 'Daybound',
  slug: 'daybound',
  version,
  scheme: URL_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.primary,
  icon: './assets/brand/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      backgroundImage: './assets/brand/adaptive-background.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-light.png',
        imageWidth: 180,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/brand/splash-dark.png', backgroundColor: COLORS.dark.background },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
      },
    ],
    './plugins/withAsyncStorageSize.ts',
    './plugins/withIosSourceMap.ts',
    './plugins/withWidgets.ts',
    './plugins/withPrivacy.ts',
  ],
};

export default config;
