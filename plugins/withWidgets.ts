import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withFinalizedMod,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { DISPLAY_FONT_FAMILY } from '../lib/theme/typography';
import { WIDGET_LABELS, WIDGET_NAMES, type WidgetName } from '../lib/widgets/widgetName';

type AndroidWidget = WithAndroidWidgetsParams['widgets'][number];

/** The shortest period that Android accepts. It recovers from an alarm that the system dropped. */
const UPDATE_PERIOD_MS = 30 * 60_000;
/** Defined in modules/widget-alarm. */
const REDRAW_RECEIVER_CLASS = 'app.daybound.widgetalarm.WidgetRedrawReceiver';
const REDRAW_ACTIONS = ['android.intent.action.TIMEZONE_CHANGED', 'android.intent.action.TIME_SET'];

const LOCK_SCREEN_FAMILIES = ['accessoryInline', 'accessoryCircular', 'accessoryRectangular'];
const IOS_FAMILIES: Record<WidgetName, string[]> = {
  TripCountdown: ['systemSmall', 'systemMedium', ...LOCK_SCREEN_FAMILIES],
  ComingUp: ['systemMedium', 'systemLarge'],
  LastTrip: ['systemSmall', ...LOCK_SCREEN_FAMILIES],
};

const IOS_WIDGETS = WIDGET_NAMES.map((name) => ({
  name,
  displayName: WIDGET_LABELS[name].title,
  description: WIDGET_LABELS[name].description,
  ios: { supportedFamilies: IOS_FAMILIES[name] },
}));

const ANDROID_OVERRIDES: Record<WidgetName, Partial<AndroidWidget>> = {
  TripCountdown: { widgetFeatures: 'reconfigurable|configuration_optional' },
  ComingUp: { minWidth: '250dp', targetCellWidth: 4 },
  LastTrip: {},
};

const ANDROID_OPTIONS: WithAndroidWidgetsParams = {
  // The library finds a font by its file name.
  fonts: [`./node_modules/@expo-google-fonts/barlow-condensed/700Bold/${DISPLAY_FONT_FAMILY}.ttf`],
  widgets: WIDGET_NAMES.map((name) => ({
    name,
    label: WIDGET_LABELS[name].title,
    description: WIDGET_LABELS[name].description,
    previewImage: `./assets/widgets/${name}.png`,
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
    ...ANDROID_OVERRIDES[name],
  })),
};

const withRedrawReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => receiver.$['android:name'] !== REDRAW_RECEIVER_CLASS,
    );
    application.receiver = [
      ...otherReceivers,
      {
        $: { 'android:name': REDRAW_RECEIVER_CLASS, 'android:exported': 'false' },
        'intent-filter': [
          { action: REDRAW_ACTIONS.map((action) => ({ $: { 'android:name': action } })) },
        ],
      },
    ];
    return modConfig;
  });

/**
 * Finishes the configuration activity when the user leaves it. It shares the app's JavaScript
 * runtime, so its Back key handler would otherwise stay active in the app.
 */
const withoutConfigurationHistory: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const activity = application.activity?.find(
      ({ $: attributes }) => attributes['android:name'] === '.WidgetConfigurationActivity',
    );
    if (!activity) throw new Error('AndroidManifest.xml has no .WidgetConfigurationActivity');
    activity.$['android:noHistory'] = 'true';
    return modConfig;
  });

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
      for (const widgetName of WIDGET_NAMES) {
        const providerPath = path.join(
          modConfig.modRequest.platformProjectRoot,
          `app/src/main/res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`,
        );
        const xml = await readFile(providerPath, 'utf8');
        await writeFile(providerPath, xml.replace('"home_screen"', '"home_screen|not_keyguard"'));
      }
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
    widgets: IOS_WIDGETS,
  };
  return withPlugins(config, [
    // Mods run in reverse order of registration, so these two see the libraries' output.
    withoutConfigurationHistory,
    withoutUnusedCapabilities,
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', ANDROID_OPTIONS],
    withoutAndroidLockScreen,
    withRedrawReceiver,
  ]);
};

export default withWidgets;
