import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  withEntitlementsPlist,
  withFinalizedMod,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { DISPLAY_FONT_FAMILY } from '../lib/theme/typography';
import { WIDGET_NAME } from '../lib/widgets/widgetName';

const DISPLAY_NAME = 'Trip countdown';
const DESCRIPTION = 'Count the days to your next trip.';
/** The shortest period that Android accepts. */
const UPDATE_PERIOD_MS = 30 * 60_000;

const IOS_WIDGET = {
  name: WIDGET_NAME,
  displayName: DISPLAY_NAME,
  description: DESCRIPTION,
  ios: {
    supportedFamilies: [
      'systemSmall',
      'systemMedium',
      'accessoryInline',
      'accessoryCircular',
      'accessoryRectangular',
    ],
  },
};

const ANDROID_OPTIONS: WithAndroidWidgetsParams = {
  // The library finds a font by its file name.
  fonts: [`./node_modules/@expo-google-fonts/barlow-condensed/700Bold/${DISPLAY_FONT_FAMILY}.ttf`],
  widgets: [
    {
      name: WIDGET_NAME,
      label: DISPLAY_NAME,
      description: DESCRIPTION,
      previewImage: './assets/widgets/android-preview.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: UPDATE_PERIOD_MS,
    },
  ],
};

/** expo-widgets always declares push notifications and Live Activities. The app uses neither. */
const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
};

/**
 * Android 16 offers every widget on the lock screen unless it opts out, and the medium layout shows
 * the title and dates. The library has no option for the category.
 */
const withoutAndroidLockScreen: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const providerPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        `app/src/main/res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`,
      );
      const xml = await readFile(providerPath, 'utf8');
      await writeFile(providerPath, xml.replace('"home_screen"', '"home_screen|not_keyguard"'));
      return modConfig;
    },
  ]);

const withWidgets: ConfigPlugin = (config) => {
  const appIdentifier = config.ios?.bundleIdentifier;
  if (!appIdentifier)
    throw new Error('withWidgets requires ios.bundleIdentifier in the app config');

  const iosOptions = {
    bundleIdentifier: `${appIdentifier}.widgets`,
    groupIdentifier: `group.${appIdentifier}`,
    widgets: [IOS_WIDGET],
  };
  return withPlugins(config, [
    // Mods run in reverse order of registration, so this one sees the output of expo-widgets.
    withoutUnusedCapabilities,
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', ANDROID_OPTIONS],
    withoutAndroidLockScreen,
  ]);
};

export default withWidgets;
