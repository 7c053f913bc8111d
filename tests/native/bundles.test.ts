import { PLATFORMS, readBundleFile, readOutputFile } from './buildOutput';

describe.each(PLATFORMS)('the %s production bundle', (platform) => {
  it('holds the app and no development or test module', () => {
    const { sources } = JSON.parse(readBundleFile(platform, '.map').toString());

    expect(sources).toContain('/store/tripStore.ts');
    expect(sources.filter((source) => /^\/(dev|tests|bench)\//.test(source))).toEqual([]);
  });

  it('is under 10 MB of Hermes bytecode', () => {
    expect(readBundleFile(platform, '.hbc').length).toBeLessThan(10_000_000);
  });
});

it('the iOS release build writes a source map, as the measured export does', () => {
  expect(readOutputFile('ios/Daybound.xcodeproj/project.pbxproj')).toContain('SOURCEMAP_FILE = ');
});
