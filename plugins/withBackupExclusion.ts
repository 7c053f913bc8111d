import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const EXTRACTION_RULES = {
  'cloud-backup': { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) },
  // AsyncStorage's database holds the trips, the settings and the sign-in.
  'device-transfer': { include: { $: { domain: 'database', path: '.' } } },
};

/** From Android 12, `allowBackup` no longer governs device-to-device transfer. These rules do. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          `app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`,
        ),
        xml: { 'data-extraction-rules': EXTRACTION_RULES },
      });
      return modConfig;
    },
  ]);

const withDataExtractionAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

/** Exclusion is AsyncStorage's default. The explicit key keeps it if that default changes. */
const withIcloudExclusion: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return modConfig;
  });

export const withBackupExclusion: ConfigPlugin = (config) =>
  withPlugins({ ...config, android: { ...config.android, allowBackup: false } }, [
    withDataExtractionRules,
    withDataExtractionAttribute,
    withIcloudExclusion,
  ]);
