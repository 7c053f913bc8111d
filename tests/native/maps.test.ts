import { execSync } from 'node:child_process';

/** Returns the native configuration that prebuild generates with the given Maps keys. */
function introspectConfig(androidKey, iosKey) {
  const output = execSync('npx expo config --type introspect --json', {
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: androidKey,
      EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: iosKey,
    },
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const metadata = android.manifest.manifest.application[0]['meta-data'].map((entry) => entry.$);
  const keyEntry = metadata.find(
    (entry) => entry['android:name'] === 'com.google.android.geo.API_KEY',
  );
  return { androidKey: keyEntry?.['android:value'], iosKey: ios.infoPlist.GMSApiKey };
}

describe('Maps keys', () => {
  it('writes each key into the native project of its platform', () => {
    expect(introspectConfig('android-key', 'ios-key')).toEqual({
      androidKey: 'android-key',
      iosKey: 'ios-key',
    });
  });

  it('writes no key when the variables are empty', () => {
    expect(introspectConfig('', '')).toEqual({ androidKey: undefined, iosKey: undefined });
  });
});
