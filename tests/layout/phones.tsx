import { useWindowDimensions } from 'react-native';

const { default: safeAreaMock } = jest.requireActual('react-native-safe-area-context/jest/mock');

export const PHONES = [
  { width: 320, height: 568, scale: 2, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  { width: 390, height: 844, scale: 3, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
];

/** Provides the insets of the phone that has the window's width. */
function SafeAreaProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const { insets } = PHONES.find((phone) => phone.width === width);
  return (
    <safeAreaMock.SafeAreaProvider
      initialMetrics={{ insets, frame: { x: 0, y: 0, width, height } }}
    >
      {children}
    </safeAreaMock.SafeAreaProvider>
  );
}

export const fakeSafeAreaModule = { ...safeAreaMock, SafeAreaProvider };
