import { existsSync } from 'node:fs';

import plist from '@expo/plist';
import { difference } from 'es-toolkit';
import { XML } from 'expo/config-plugins';

import lockfile from '@/package-lock.json';

import { readOutputFile } from './buildOutput';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

function readXmlFile(relativePath) {
  return XML.parseXMLAsync(readOutputFile(relativePath));
}

function readPlistFile(fileName) {
  return plist.parse(readOutputFile(`ios/Daybound/${fileName}`));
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

  it.each(['cloud-backup', 'device-transfer'])('excludes app data from %s', async (mode) => {
    const rules = await readXmlFile('android/app/src/main/res/xml/data_extraction_rules.xml');

    expect(rules['data-extraction-rules'][mode][0].exclude.map(({ $ }) => $)).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        domain,
        path: '.',
      })),
    );
  });
});

describe('iOS', () => {
  it('declares no location or tracking permission', () => {
    const keys = Object.keys(readPlistFile('Info.plist'));

    expect(keys.filter((key) => /^NS(Location|UserTracking)/.test(key))).toEqual([]);
  });

  it('excludes AsyncStorage from the system backup', () => {
    expect(readPlistFile('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('declares no tracking in the privacy manifest', () => {
    expect(readPlistFile('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it('declares only the data of an account as collected', () => {
    const { NSPrivacyCollectedDataTypes: dataTypes } = readPlistFile('PrivacyInfo.xcprivacy');

    expect(dataTypes.map((dataType) => dataType.NSPrivacyCollectedDataType)).toEqual([
      'NSPrivacyCollectedDataTypeEmailAddress',
      'NSPrivacyCollectedDataTypeUserID',
      'NSPrivacyCollectedDataTypeOtherUserContent',
    ]);
  });

  it('bundles the privacy manifest', () => {
    expect(readOutputFile('ios/Daybound.xcodeproj/project.pbxproj')).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
  });
});
