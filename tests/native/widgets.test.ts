import { execFileSync } from 'node:child_process';

import { DISPLAY_FONT_FAMILY } from '@/lib/theme/typography';
import { WIDGET_NAME } from '@/lib/widgets/widgetName';

import { PLATFORMS, readBundleFile, readOutputFile } from './buildOutput';

const APP_GROUP = '<string>group.app.daybound</string>';
const ANDROID_DIRECTORY = 'android/app/src/main';
const LIBRARY_SOURCE_DIRECTORY =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget';

describe('the iOS project', () => {
  it('has a widget extension target', () => {
    expect(readOutputFile('ios/Daybound.xcodeproj/project.pbxproj')).toMatch(
      /name = ExpoWidgetsTarget;[^}]+productType = "com.apple.product-type.app-extension"/,
    );
  });

  it('declares the five widget families', () => {
    expect(readOutputFile(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`)).toContain(
      '.supportedFamilies([.systemSmall, .systemMedium, .accessoryInline, .accessoryCircular, .accessoryRectangular])',
    );
  });

  it('declares no Live Activities', () => {
    expect(readOutputFile('ios/Daybound/Info.plist')).not.toContain('NSSupportsLiveActivities');
  });

  describe.each(['Daybound', 'ExpoWidgetsTarget'])('target %s', (target) => {
    it('is entitled to the app group', () => {
      expect(readOutputFile(`ios/${target}/${target}.entitlements`)).toContain(APP_GROUP);
    });

    it('names the app group for widget storage', () => {
      expect(readOutputFile(`ios/${target}/Info.plist`)).toContain(APP_GROUP);
    });

    it('has no push entitlement', () => {
      expect(readOutputFile(`ios/${target}/${target}.entitlements`)).not.toContain(
        'aps-environment',
      );
    });
  });
});

describe('the Android project', () => {
  it('has a widget receiver that is not exported', () => {
    expect(readOutputFile(`${ANDROID_DIRECTORY}/AndroidManifest.xml`)).toContain(
      `<receiver android:name=".widget.${WIDGET_NAME}" android:exported="false"`,
    );
  });

  it.each([
    'android:resizeMode="horizontal|vertical"',
    'android:updatePeriodMillis="1800000"',
    'android:widgetCategory="home_screen|not_keyguard"',
    'android:previewImage="@drawable/tripcountdown_preview"',
  ])('configures the widget with %s', (attribute) => {
    expect(
      readOutputFile(`${ANDROID_DIRECTORY}/res/xml/widgetprovider_tripcountdown.xml`),
    ).toContain(attribute);
  });

  it.each(['res/drawable/tripcountdown_preview.png', `assets/fonts/${DISPLAY_FONT_FAMILY}.ttf`])(
    'includes %s',
    (filePath) => {
      expect(readOutputFile(`${ANDROID_DIRECTORY}/${filePath}`)).not.toBe('');
    },
  );

  it('does not link expo-widgets', () => {
    const output = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'],
      { stdio: 'pipe' },
    );
    const packageNames = JSON.parse(output).modules.map(({ packageName }) => packageName);

    expect(packageNames).toContain('expo');
    expect(packageNames).not.toContain('expo-widgets');
  });

  it.each([
    ['random image names', 'RNWidget.java', 'UUID.randomUUID()'],
    ['the portrait size on phones', 'RNWidgetUtil.java', 'isLauncherPortrait(context)'],
  ])('builds the widget library with the patch for %s', (_, fileName, expectedCode) => {
    expect(readOutputFile(`${LIBRARY_SOURCE_DIRECTORY}/${fileName}`)).toContain(expectedCode);
  });
});

it.each(PLATFORMS)('bundles only the widget of its own platform on %s', (platform) => {
  const { sources } = JSON.parse(readBundleFile(platform, '.map').toString());

  expect(sources.filter((source) => source.startsWith('/widgets/initializeWidgets'))).toEqual([
    `/widgets/initializeWidgets.${platform}.ts`,
  ]);
});
