import { act } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';

const useSystemColorScheme = create(() => 'light');

/** Switches the operating system's scheme. Call it before rendering, and again to switch live. */
export function setSystemColorScheme(colorScheme) {
  useColorScheme.mockImplementation(useSystemColorScheme);
  act(() => useSystemColorScheme.setState(colorScheme, true));
}
