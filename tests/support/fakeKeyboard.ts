import { createElement, useImperativeHandle } from 'react';

/** Renders host elements that expose the service's props, without importing React Native. */
export function createFakeKeyboard() {
  let notifyFocusedTarget;

  function KeyListener(props) {
    return createElement('KeyListener', { testID: 'key-listener', ...props });
  }

  function moveFocus(onFocusChange) {
    notifyFocusedTarget?.(false);
    notifyFocusedTarget = onFocusChange;
    onFocusChange(true);
  }

  function FocusTarget({ ref, ...props }) {
    const requestFocus = () => moveFocus(props.onFocusChange);
    useImperativeHandle(ref, () => ({ focus: requestFocus }));
    return createElement('FocusTarget', { onKeyboardFocus: requestFocus, ...props });
  }

  return { KeyListener, FocusTarget };
}
