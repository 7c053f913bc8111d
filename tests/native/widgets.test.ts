import { execFileSync } from 'node:child_process';

import { DISPLAY_FONT_FAMILY } from '@/lib/theme/typography';
import { WIDGET_NAMES } from '@/lib/widgets/widgetName';

import { PLATFORMS, readBundleFile, readOutputFile } from './buildOutput';

const APP_GROUP = '<string>group.app.daybound</string>';
const ANDROID_DIRECTORY = 'android/app/src/main';
const LIBRARY_SOURCE_DIRECTORY =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget';

const LOCK_SCREEN_FAMILIES = '.accessoryInline, .accessoryCircular, .accessoryRectangular';

function resolveAutolinking(platform, command = 'resolve') {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', command, '--platform', platform, '--json'],
    { stdio: 'pipe' },
  );
  return JSON.parse(output);
}

function readManifestElement(tagName, className) {
  const manifest = readOutputFile(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
  const elements = manifest.match(new RegExp(`<${tagName} .*?</${tagName}>`, 'gs'));
  return elements.find((element) => element.includes(`android:name="${className}"`));
}

function readProviderXml(widgetName) {
  return readOutputFile(
    `${ANDROID_DIRECTORY}/res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`,
  );
}

describe('the iOS project', () => {
  it('has a widget extension target', () => {
    expect(readOutputFile('ios/Daybound.xcodeproj/project.pbxproj')).toMatch(
      /name = ExpoWidgetsTarget;[^}]+productType = "com.apple.product-type.app-extension"/,
    );
  });

  describe.each([
    ['TripCountdown', `.systemSmall, .systemMedium, ${LOCK_SCREEN_FAMILIES}`],
    ['ComingUp', '.systemMedium, .systemLarge'],
    ['LastTrip', `.systemSmall, ${LOCK_SCREEN_FAMILIES}`],
  ])('widget %s', (widgetName, families) => {
    it('is in the widget bundle', () => {
      expect(readOutputFile('ios/ExpoWidgetsTarget/index.swift')).toContain(`${widgetName}()`);
    });

    it('declares its families', () => {
      expect(readOutputFile(`ios/ExpoWidgetsTarget/${widgetName}.swift`)).toContain(
        `.supportedFamilies([${families}])`,
      );
    });

    it('uses the patched timeline provider', () => {
      expect(readOutputFile(`ios/ExpoWidgetsTarget/${widgetName}.swift`)).toContain(
        'provider: WidgetsTimelineProvider(name: name)',
      );
    });
  });

  it('builds expo-widgets from source, because a precompiled framework lacks the patch', () => {
    expect(resolveAutolinking('apple').configuration.buildFromSource).toContain('expo-widgets');
  });

  it.each([
    ['a limited entry count', 'Widgets/Utils.swift', '.prefix(maxEntryCount)'],
    ['local entry times', 'Widgets/Utils.swift', 'props["localTime"]'],
    ['backup exclusion', 'WidgetsStorage.swift', 'isExcludedFromBackup = true'],
  ])('builds expo-widgets with the patch for %s', (_, filePath, expectedCode) => {
    expect(readOutputFile(`node_modules/expo-widgets/ios/${filePath}`)).toContain(expectedCode);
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
  describe.each(WIDGET_NAMES)('widget %s', (widgetName) => {
    const previewName = `${widgetName.toLowerCase()}_preview`;

    it('has a receiver that is not exported', () => {
      expect(readManifestElement('receiver', `.widget.${widgetName}`)).toContain(
        'android:exported="false"',
      );
    });

    it.each([
      'android:resizeMode="horizontal|vertical"',
      'android:updatePeriodMillis="1800000"',
      'android:widgetCategory="home_screen|not_keyguard"',
      `android:previewImage="@drawable/${previewName}"`,
    ])('is configured with %s', (attribute) => {
      expect(readProviderXml(widgetName)).toContain(attribute);
    });

    it.each([`res/drawable/${previewName}.png`, `java/app/daybound/widget/${widgetName}.java`])(
      'has the file %s',
      (filePath) => {
        expect(readOutputFile(`${ANDROID_DIRECTORY}/${filePath}`)).not.toBe('');
      },
    );
  });

  it('includes the display font', () => {
    expect(readOutputFile(`${ANDROID_DIRECTORY}/assets/fonts/${DISPLAY_FONT_FAMILY}.ttf`)).not.toBe(
      '',
    );
  });

  it('lets only the countdown be configured, and does not require it', () => {
    const configurableNames = WIDGET_NAMES.filter((widgetName) =>
      readProviderXml(widgetName).includes('"reconfigurable|configuration_optional"'),
    );

    expect(configurableNames).toEqual(['TripCountdown']);
  });

  it.each(['android.appwidget.action.APPWIDGET_CONFIGURE', 'android:noHistory="true"'])(
    'declares the configuration activity with %s',
    (expectedText) => {
      expect(readManifestElement('activity', '.WidgetConfigurationActivity')).toContain(
        expectedText,
      );
    },
  );

  it.each([
    'android:exported="false"',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.intent.action.TIME_SET',
  ])('declares the redraw receiver with %s', (expectedText) => {
    expect(
      readManifestElement('receiver', 'app.daybound.widgetalarm.WidgetRedrawReceiver'),
    ).toContain(expectedText);
  });

  it('requests no exact alarm permission', () => {
    expect(readOutputFile(`${ANDROID_DIRECTORY}/AndroidManifest.xml`)).not.toContain('EXACT_ALARM');
  });

  describe('autolinking', () => {
    let packageNames;
    beforeAll(() => {
      packageNames = resolveAutolinking('android').modules.map(({ packageName }) => packageName);
    });

    it('includes the alarm module', () => {
      expect(packageNames).toContain('widget-alarm');
    });

    it('includes the Gradle project that the alarm module depends on', () => {
      const buildScript = readOutputFile('modules/widget-alarm/android/build.gradle');
      const [, projectName] = buildScript.match(/project\(':(.+)'\)/);

      const { dependencies } = resolveAutolinking('android', 'react-native-config');

      expect(Object.keys(dependencies)).toContain(projectName);
    });

    it('excludes expo-widgets', () => {
      expect(packageNames).not.toContain('expo-widgets');
    });
  });

  it.each([
    ['random image names', 'RNWidget.java', 'UUID.randomUUID()'],
    ['direct taps', 'RNWidget.java', 'PendingIntent.getActivity('],
    ['the portrait size on phones', 'RNWidgetUtil.java', 'isLauncherPortrait(context)'],
    ['a shared React host', 'RNWidgetConfigurationActivity.java', '.unloadApp()'],
    ['a late result', 'AndroidWidgetModule.java', 'instanceof RNWidgetConfigurationActivity'],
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
