import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Pressable } from 'react-native';

import { SHORTCUTS } from '@/lib/keyboard/shortcuts';

import { nativeKeyboard } from '../nativeKeyboard';

const { FocusTarget, KeyListener } = nativeKeyboard;
const isIos = Platform.OS === 'ios';
const KEY_CODES = isIos
  ? { f: 9, n: 17, 1: 30, 2: 31, 3: 32, 4: 33, Enter: 40, Escape: 41, Space: 44, Control: 224 }
  : { f: 34, n: 42, 1: 8, 2: 9, 3: 10, 4: 11, Enter: 66, Escape: 111, Space: 62, Control: 113 };

function sendKeyEvent(eventName, key, modifiers = {}) {
  const defaults = { isCtrlPressed: false, isAltPressed: false, isShiftPressed: false };
  fireEvent(screen.root, eventName, {
    nativeEvent: { keyCode: KEY_CODES[key], ...defaults, ...modifiers },
  });
}

function pressKey(key, modifiers) {
  sendKeyEvent('keyDownPress', key, modifiers);
  sendKeyEvent('keyUpPress', key, modifiers);
}

describe('KeyListener', () => {
  const onKeyStroke = jest.fn();

  beforeEach(() => {
    onKeyStroke.mockClear();
    render(<KeyListener onKeyStroke={onKeyStroke} />);
  });

  it.each([...SHORTCUTS.map(({ key }) => key), 'Escape'])('reports %s once', (key) => {
    pressKey(key);

    expect(onKeyStroke.mock.calls).toEqual([[{ key, isControlPressed: false }]]);
  });

  it('reports nothing before key-up', () => {
    sendKeyEvent('keyDownPress', 'Escape');

    expect(onKeyStroke).not.toHaveBeenCalled();
  });

  it('ignores a key-up whose key-down went to another view', () => {
    sendKeyEvent('keyUpPress', 'Escape');

    expect(onKeyStroke).not.toHaveBeenCalled();
  });

  it('reports Control when it is released before the key', () => {
    sendKeyEvent('keyDownPress', 'n', { isCtrlPressed: true });
    sendKeyEvent('keyUpPress', 'Control');
    sendKeyEvent('keyUpPress', 'n');

    expect(onKeyStroke).toHaveBeenCalledWith({ key: 'n', isControlPressed: true });
  });

  it('does not report Control with Alt, which types a character', () => {
    pressKey('2', { isCtrlPressed: true, isAltPressed: true });

    expect(onKeyStroke).toHaveBeenCalledWith({ key: '2', isControlPressed: false });
  });

  it('sets canBeFocused on Android only, where it applies to descendants', () => {
    expect(screen.root).toHaveProp('canBeFocused', !isIos);
  });
});

describe('FocusTarget', () => {
  function renderTarget({ isDisabled = false } = {}) {
    const handlers = { onActivate: jest.fn(), onFocusChange: jest.fn() };
    render(
      <FocusTarget isDisabled={isDisabled} {...handlers}>
        <Pressable />
      </FocusTarget>,
    );
    return handlers;
  }

  it.each(['Enter', 'Space'])('activates on %s on iOS only, since Android sends a click', (key) => {
    const { onActivate } = renderTarget();

    pressKey(key);

    expect(onActivate).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });

  it('does not activate on another key', () => {
    const { onActivate } = renderTarget();

    pressKey('Escape');

    expect(onActivate).not.toHaveBeenCalled();
  });

  it('does not activate while disabled', () => {
    const { onActivate } = renderTarget({ isDisabled: true });

    pressKey('Enter');

    expect(onActivate).not.toHaveBeenCalled();
  });

  it('leaves the Tab order while disabled', () => {
    renderTarget({ isDisabled: true });

    expect(screen.root).toHaveProp('canBeFocused', false);
  });

  it.each([true, false])('reports a focus change to %s', (isFocused) => {
    const { onFocusChange } = renderTarget();

    fireEvent(screen.root, 'focusChange', { nativeEvent: { isFocused } });

    expect(onFocusChange.mock.lastCall[0]).toBe(isFocused);
  });
});
