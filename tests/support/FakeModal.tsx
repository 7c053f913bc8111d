import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const { default: PresetModal } = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal');

/** Adds `onShow` and `onDismiss` to the Jest preset's modal. Only iOS calls `onDismiss`. */
export default function Modal(props) {
  const { visible = true, onShow, onDismiss } = props;
  const wasVisible = useRef(false);

  useEffect(() => {
    if (!wasVisible.current && visible) onShow?.();
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onShow, onDismiss]);

  return <PresetModal {...props} />;
}
