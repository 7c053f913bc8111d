import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { nativeAppearance } from '../nativeAppearance';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applies the theme %s as the colour scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('sets the background colour of the root view', () => {
  nativeAppearance.setBackgroundColor('#0C0E0D');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0C0E0D');
});
