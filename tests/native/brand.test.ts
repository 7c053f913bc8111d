import { COLORS } from '@/lib/theme/colors';

import { readOutputFile } from './buildOutput';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

it.each(['background', 'foreground', 'monochrome'])(
  'gives the Android icon a %s layer',
  (layer) => {
    expect(readOutputFile(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
      `@mipmap/ic_launcher_${layer}`,
    );
  },
);

it.each([
  ['colorPrimary', 'values', COLORS.light.primary],
  ['splashscreen_background', 'values', COLORS.light.background],
  ['splashscreen_background', 'values-night', COLORS.dark.background],
])('sets the Android colour %s in %s to %s', (name, directory, expectedColor) => {
  expect(readOutputFile(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`)).toContain(
    `<color name="${name}">${expectedColor}</color>`,
  );
});

it.each(['SplashScreenLogo.imageset', 'SplashScreenBackground.colorset'])(
  'gives the iOS asset %s a dark variant',
  (assetName) => {
    expect(readOutputFile(`ios/Daybound/Images.xcassets/${assetName}/Contents.json`)).toContain(
      '"value": "dark"',
    );
  },
);
