import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const { default: PresetModal } = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal');

/** Adds `onDismiss`, which the native modal calls on iOS only, to the Jest preset's modal. */
export default function Modal(props) {
  const { visible = true, onDismiss } = props;
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);

  return <PresetModal {...props} />;
}
