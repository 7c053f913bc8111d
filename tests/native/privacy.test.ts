import { existsSync } from 'node:fs';

import { difference } from 'es-toolkit';
import { IOSConfig, XML } from 'expo/config-plugins';

import lockfile from '@/package-lock.json';

import { readOutputFile, readPlistFile } from './buildOutput';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

function readXmlFile(relativePath) {
  return XML.parseXMLAsync(readOutputFile(relativePath));
}

function listResourceNames(targetName) {
  const project = IOSConfig.XcodeUtils.getPbxproj('.');
  const { buildPhases } = project.pbxTargetByName(targetName);
  const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;
  return buildPhases
    .flatMap(({ value }) => resourcePhases[value]?.files ?? [])
    .map(({ value }) => project.pbxBuildFileSection()[value].fileRef_comment);
}

async function readBackupRules(resourcePath) {
  const document = await readXmlFile(`android/app/src/main/res/${resourcePath}`);
  return Object.values(document)[0];
}

/** Applies the manifest merger's rule to the app's manifest and that of every npm package. */
async function listMergedPermissions() {
  const libraryManifestPaths = Object.keys(lockfile.packages)
    .map((packagePath) => `./${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath));
  const documents = await Promise.all(
    [APP_MANIFEST_PATH, ...libraryManifestPaths].map(readXmlFile),
  );
  const declarations = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const removals = declarations.filter(({ $ }) => $['tools:node'] === 'remove');
  const getName = ({ $ }) => $['android:name'];
  return new Set(difference(declarations.map(getName), removals.map(getName)));
}

describe('Android', () => {
  it('requests only the permissions in use', async () => {
    expect(await listMergedPermissions()).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
      ]),
    );
  });
});

describe('the Android backup rules', () => {
  const DATABASES = { domain: 'database', path: '.' };
  const EXCLUDE_ALL = {
    exclude: [
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
      'device_root',
      'device_file',
      'device_database',
      'device_sharedpref',
    ].map((domain) => ({ $: { domain, path: '.' } })),
  };

  it('are referenced by the manifest', async () => {
    const { manifest } = await readXmlFile(APP_MANIFEST_PATH);

    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('exclude everything before Android 9', async () => {
    expect(await readBackupRules('xml/backup_rules.xml')).toEqual(EXCLUDE_ALL);
  });

  it('include the databases only in a device-to-device transfer on Android 9 to 11', async () => {
    expect(await readBackupRules('xml-v28/backup_rules.xml')).toEqual({
      include: [{ $: { ...DATABASES, requireFlags: 'deviceToDeviceTransfer' } }],
    });
  });

  it('exclude everything from a cloud backup from Android 12', async () => {
    const rules = await readBackupRules('xml/data_extraction_rules.xml');

    expect(rules['cloud-backup']).toEqual([EXCLUDE_ALL]);
  });

  it('include the databases in a device-to-device transfer from Android 12', async () => {
    const rules = await readBackupRules('xml/data_extraction_rules.xml');

    expect(rules['device-transfer']).toEqual([{ include: [{ $: DATABASES }] }]);
  });
});

describe('iOS', () => {
  it('declares no location or tracking permission', () => {
    const keys = Object.keys(readPlistFile('Daybound/Info.plist'));

    expect(keys.filter((key) => /^NS(Location|UserTracking)/.test(key))).toEqual([]);
  });

  it('excludes AsyncStorage from the system backup', () => {
    expect(readPlistFile('Daybound/Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('declares no tracking in the privacy manifest', () => {
    expect(readPlistFile('Daybound/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it('declares only the data of an account as collected', () => {
    const { NSPrivacyCollectedDataTypes: dataTypes } = readPlistFile(
      'Daybound/PrivacyInfo.xcprivacy',
    );

    expect(dataTypes.map((dataType) => dataType.NSPrivacyCollectedDataType)).toEqual([
      'NSPrivacyCollectedDataTypeEmailAddress',
      'NSPrivacyCollectedDataTypeUserID',
      'NSPrivacyCollectedDataTypeOtherUserContent',
    ]);
  });

  it('declares the widget extension’s use of the app group’s UserDefaults', () => {
    const manifest = readPlistFile('ExpoWidgetsTarget/PrivacyInfo.xcprivacy');

    expect(manifest.NSPrivacyAccessedAPITypes).toEqual([
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
      },
    ]);
  });

  it.each(['Daybound', 'ExpoWidgetsTarget'])('bundles one privacy manifest in %s', (targetName) => {
    const manifestNames = listResourceNames(targetName).filter((name) =>
      name.endsWith('.xcprivacy'),
    );

    expect(manifestNames).toEqual(['PrivacyInfo.xcprivacy']);
  });
});
