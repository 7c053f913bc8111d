import { useRef } from 'react';

interface DeferredAction {
  deferAction: (action: () => void) => void;
  /** Runs the deferred action once, if there is one. */
  runDeferredAction: () => void;
}

/** Holds an action, such as a navigation, that must wait for the `onClosed` of a `Sheet`. */
export function useDeferredAction(): DeferredAction {
  const actionRef = useRef<() => void>(null);
  return {
    deferAction(action) {
      actionRef.current = action;
    },
    runDeferredAction() {
      actionRef.current?.();
      actionRef.current = null;
    },
  };
}
