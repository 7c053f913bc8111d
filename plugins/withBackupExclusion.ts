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

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const EXCLUDE_ALL = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/** AsyncStorage's database holds the trips, the settings and the sign-in. */
const DATABASES = { domain: 'database', path: '.' };

/** By resource path, the rules that keep all data out of a cloud backup. */
const BACKUP_RULES = {
  // Before Android 9, a rule cannot distinguish a device-to-device transfer from a cloud backup.
  'xml/backup_rules.xml': { 'full-backup-content': EXCLUDE_ALL },
  // Android 9 to 11. An `include` excludes everything else.
  'xml-v28/backup_rules.xml': {
    'full-backup-content': {
      include: { $: { ...DATABASES, requireFlags: 'deviceToDeviceTransfer' } },
    },
  },
  // Android 12 and later.
  'xml/data_extraction_rules.xml': {
    'data-extraction-rules': {
      'cloud-backup': EXCLUDE_ALL,
      'device-transfer': { include: { $: DATABASES } },
    },
  },
};

const withBackupRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      for (const [resourcePath, xml] of Object.entries(BACKUP_RULES)) {
        await XML.writeXMLAsync({ path: path.join(directory, resourcePath), xml });
      }
      return modConfig;
    },
  ]);

const withBackupRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/** Exclusion is AsyncStorage's default. The explicit key keeps it if that default changes. */
const withIcloudExclusion: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return modConfig;
  });

/** Leaves `allowBackup` true, because false can also disable a device-to-device transfer. */
export const withBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withBackupRuleFiles, withBackupRuleAttributes, withIcloudExclusion]);
