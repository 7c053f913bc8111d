import { PLATFORMS, readBundleFile, readOutputFile, readPlistFile } from './buildOutput';

const infoPlist = readPlistFile('Daybound/Info.plist');

describe('the scene life cycle', () => {
  it('uses the scene delegate of Expo, which forwards a launch URL', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('provides the React Native factory that the scene delegate requires', () => {
    expect(readOutputFile('ios/Daybound/AppDelegate.swift')).toContain(
      'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
    );
  });

  it('does not also start React Native in the app delegate', () => {
    expect(readOutputFile('ios/Daybound/AppDelegate.swift')).not.toContain('startReactNative');
  });
});

describe('the icon font', () => {
  it('is registered with iOS at launch', () => {
    expect(infoPlist.UIAppFonts).toContain('Ionicons.ttf');
  });

  it.each(PLATFORMS)('is not loaded by the %s bundle', (platform) => {
    const { sources } = JSON.parse(readBundleFile(platform, '.map').toString());

    expect(sources.filter((source) => source.endsWith('/Ionicons.ttf'))).toEqual([]);
  });
});
