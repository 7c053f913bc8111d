import { useNavigation } from 'expo-router';
import {
  StackActions,
  useNavigationState,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface ExitGuard {
  isPromptVisible: boolean;
  closePrompt: () => void;
  /** Performs the navigation that the prompt interrupted. */
  resumeExit: () => void;
  /** Calls `navigate` unguarded. Later calls do nothing, so a double tap navigates once. */
  exitWithoutPrompt: (navigate: () => void) => void;
}

/** Returns the number of screens above the caller's, such as a trip that a link opened. */
function useCoveringScreenCount(): number {
  const { key } = useRoute();
  return useNavigationState(
    ({ index, routes }) => index - routes.findIndex((route) => route.key === key),
  );
}

/** Intercepts Cancel, the back button and the dismiss gesture while `hasUnsavedChanges` is true. */
export function useExitGuard(hasUnsavedChanges: boolean): ExitGuard {
  const navigation = useNavigation();
  const coveringScreenCount = useCoveringScreenCount();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const interruptedAction = useRef<NavigationAction>(null);
  const isExiting = useRef(false);

  function resumeExit(): void {
    if (interruptedAction.current) navigation.dispatch(interruptedAction.current);
  }

  function exitWithoutPrompt(navigate: () => void): void {
    if (isExiting.current) return;
    isExiting.current = true;
    navigate();
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isExiting.current) {
      navigation.dispatch(data.action);
    } else if (coveringScreenCount > 0) {
      // A covered screen cannot present the prompt, so the navigation stops at this screen.
      navigation.dispatch(StackActions.pop(coveringScreenCount));
    } else {
      interruptedAction.current = data.action;
      Keyboard.dismiss();
      setIsPromptVisible(true);
    }
  });

  return {
    isPromptVisible,
    resumeExit,
    exitWithoutPrompt,
    closePrompt: () => setIsPromptVisible(false),
  };
}
