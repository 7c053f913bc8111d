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

async function readExtractionRules(mode) {
  const rules = await readXmlFile('android/app/src/main/res/xml/data_extraction_rules.xml');
  return rules['data-extraction-rules'][mode][0];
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

  it('disables the system backup', async () => {
    const { manifest } = await readXmlFile(APP_MANIFEST_PATH);

    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('excludes app data from cloud backup', async () => {
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

    expect(await readExtractionRules('cloud-backup')).toEqual({
      exclude: domains.map((domain) => ({ $: { domain, path: '.' } })),
    });
  });

  it('includes the databases in a device-to-device transfer', async () => {
    expect(await readExtractionRules('device-transfer')).toEqual({
      include: [{ $: { domain: 'database', path: '.' } }],
    });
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
