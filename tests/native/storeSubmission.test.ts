import { readOutputFile, readPlistFile } from './buildOutput';

const { CFBundleVersion: buildNumber, ITSAppUsesNonExemptEncryption } =
  readPlistFile('Daybound/Info.plist');

it('declares that the app uses only exempt encryption', () => {
  expect(ITSAppUsesNonExemptEncryption).toBe(false);
});

it('has a build number above that of version 1.0', () => {
  expect(Number(buildNumber)).toBeGreaterThan(1);
});

it('uses the same build number on Android', () => {
  expect(readOutputFile('android/app/build.gradle')).toContain(`versionCode ${buildNumber}\n`);
});

it('uses the same build number for the widget extension', () => {
  expect(readPlistFile('ExpoWidgetsTarget/Info.plist').CFBundleVersion).toBe(buildNumber);
});
