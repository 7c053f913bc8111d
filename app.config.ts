import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { URL_SCHEME } from './lib/routes';
import { COLORS } from './lib/theme/colors';
import { version } from './package.json';

const APPLICATION_ID = 'app.daybound';
/** Each upload to a store needs a higher number. */
const BUILD_NUMBER = 2;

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    // The only encryption is the system's HTTPS.
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      backgroundImage: './assets/brand/adaptive-background.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
    },
  },
  plugins: [
    // iOS 27 asserts at launch unless the app adopts the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '@react-native-vector-icons/ionicons',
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
    './plugins/withKeyboardConfigChanges.ts',
    // Mods run in reverse order, and withPrivacy edits the Xcode target that withWidgets adds.
    './plugins/withPrivacy.ts',
    './plugins/withWidgets.ts',
  ],
};

export default config;
