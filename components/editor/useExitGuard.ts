import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

interface ExitGuard {
  isPromptVisible: boolean;
  closePrompt: () => void;
  /** Performs the navigation that the prompt interrupted. */
  resumeExit: () => void;
  /** Lets the next navigation through, once the changes are saved or obsolete. */
  allowExit: () => void;
}

/** Intercepts Cancel, the back button and the dismiss gesture while `hasUnsavedChanges` is true. */
export function useExitGuard(hasUnsavedChanges: boolean): ExitGuard {
  const navigation = useNavigation();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const interruptedAction = useRef<NavigationAction>(null);
  const isExitAllowed = useRef(false);

  function resumeExit(): void {
    if (interruptedAction.current) navigation.dispatch(interruptedAction.current);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    interruptedAction.current = data.action;
    if (isExitAllowed.current) resumeExit();
    else setIsPromptVisible(true);
  });

  return {
    isPromptVisible,
    resumeExit,
    closePrompt: () => setIsPromptVisible(false),
    allowExit: () => {
      isExitAllowed.current = true;
    },
  };
}
