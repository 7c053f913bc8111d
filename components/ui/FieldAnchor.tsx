import { useImperativeHandle, useRef, type ReactNode, type Ref, type RefObject } from 'react';
import { View } from 'react-native';

import { useScrollToView } from './Screen';
import type { FocusHandle } from '@/lib/keyboard/keyboardService';

interface FieldAnchorProps {
  /** The form field's ref. The form calls `focus` on the first invalid field after a refused Save. */
  ref: Ref<FocusHandle> | undefined;
  controlRef: RefObject<FocusHandle | null>;
  children: ReactNode;
}

/** Makes `focus` also scroll the field into view, which only an opening keyboard does by itself. */
export function FieldAnchor({ ref, controlRef, children }: FieldAnchorProps): ReactNode {
  const scrollToView = useScrollToView();
  const viewRef = useRef<View>(null);

  useImperativeHandle(
    ref,
    () => ({
      focus() {
        if (viewRef.current) scrollToView?.(viewRef.current);
        controlRef.current?.focus();
      },
    }),
    [controlRef, scrollToView],
  );

  return <View ref={viewRef}>{children}</View>;
}
