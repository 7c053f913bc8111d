import { renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { Platform } from 'react-native';

import { AppProviders } from '@/components/root/AppProviders';
import { pressButton, waitForTransitions } from '@/tests/support/actions';
import { recordInputFocus } from '@/tests/support/keyboard';
import { advanceTime } from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/services';

import { Button } from '../Button';
import { InputBox } from '../InputBox';
import { Sheet } from '../Sheet';

const isAndroid = Platform.OS === 'android';

function SheetScreen() {
  const [isVisible, setIsVisible] = useState(true);
  const [hasNotesField, setHasNotesField] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <Sheet title="Stop" isVisible={isVisible} onClose={() => setIsVisible(false)}>
        <InputBox label="Country" value="" autoFocus />
        <InputBox label="City" value="" />
        <Button label="Add notes" onPress={() => setHasNotesField(true)} />
        {hasNotesField && <InputBox label="Notes" value="" autoFocus />}
      </Sheet>
    </>
  );
}

let focusedLabels;

beforeEach(async () => {
  const services = createTestServices();
  focusedLabels = recordInputFocus();
  renderRouter(
    { index: SheetScreen },
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );
  await advanceTime();
});

it('passes autoFocus to the native input on iOS only', () => {
  expect(screen.getByLabelText('Country')).toHaveProp('autoFocus', !isAndroid);
});

it('requests no focus while the sheet opens', () => {
  expect(focusedLabels).toEqual([]);
});

it('focuses the input on Android once the sheet is open', async () => {
  await waitForTransitions();

  expect(focusedLabels).toEqual(isAndroid ? ['Country'] : []);
});

it('defers the focus again when the sheet reopens on Android', async () => {
  await waitForTransitions();
  await pressButton('Close');

  await pressButton('Open');

  expect(focusedLabels).toEqual(isAndroid ? ['Country', 'Country'] : []);
});

it('passes autoFocus to an input that mounts in an open sheet', async () => {
  await waitForTransitions();

  await pressButton('Add notes');

  expect(screen.getByLabelText('Notes')).toHaveProp('autoFocus', true);
});
