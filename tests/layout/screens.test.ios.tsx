import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { nativeKeyboard } from '@/services/keyboard/nativeKeyboard';
import { SCREEN_STATES } from '@/tests/support/screenStates';
import { inspectScreenAndSheets, listUnopenedSheets } from '@/tests/support/sheets';

import { computeStableLayout } from './computeLayout';
import { listLayoutViolations } from './layoutViolations';
import { PHONES } from './phones';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('./phones').fakeSafeAreaModule,
);

const FONT_SCALES = [2, 1];

async function listViolationsOnAllPhones() {
  const violations = [];
  for (const { insets, ...size } of PHONES) {
    for (const fontScale of FONT_SCALES) {
      await act(async () => Dimensions.set({ window: { ...size, fontScale } }));
      for (const violation of await listLayoutViolations(await computeStableLayout(), insets)) {
        violations.push(`${size.width} pt, ${fontScale * 100}% text: ${violation}`);
      }
    }
  }
  return violations;
}

beforeAll(() => {
  // Reanimated's mock runs no animation, which would leave each sheet below the screen.
  jest.spyOn(jest.requireMock('react-native-reanimated'), 'useAnimatedStyle').mockReturnValue({});
});

beforeEach(() => Dimensions.set({ window: { ...PHONES[0], fontScale: FONT_SCALES[0] } }));

it.each(Object.entries(SCREEN_STATES))('%s has no layout violation', async (_, renderState) => {
  // The real keyboard service adds native views around each control.
  await renderState({ keyboard: nativeKeyboard });

  expect(await inspectScreenAndSheets(listViolationsOnAllPhones)).toEqual([]);
});

// Must be the last test. To fix a failure, add a state that opens the sheet to screenStates.ts.
it('has opened every sheet', () => {
  expect(listUnopenedSheets()).toEqual([]);
});
