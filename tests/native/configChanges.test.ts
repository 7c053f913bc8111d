import { AndroidConfig, XML } from 'expo/config-plugins';

import { readOutputFile } from './buildOutput';

it('keeps the Android activity when a hardware keyboard connects', async () => {
  const manifest = await XML.parseXMLAsync(
    readOutputFile('android/app/src/main/AndroidManifest.xml'),
  );
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);

  expect(activity.$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
  );
});
