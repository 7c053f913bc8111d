import { readOutputFile } from './buildOutput';

it('raises the AsyncStorage database limit on Android', () => {
  expect(readOutputFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
});
