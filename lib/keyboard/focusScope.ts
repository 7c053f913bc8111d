interface FocusedControl {
  restoreFocus(): void;
  hideFocusRing?(): void;
}

/** The keyboard state of one screen or sheet. */
export interface FocusScope {
  setFocusedControl(control: FocusedControl): void;
  /** Ends keyboard use: the ring is hidden and focus is not restored. */
  clearFocusedControl(): void;
  /** Returns the function that ends the suspension and restores focus. */
  suspendScope(): () => void;
  isSuspended(): boolean;
}

export function createFocusScope(): FocusScope {
  let focusedControl: FocusedControl | null = null;
  let suspensionCount = 0;
  return {
    setFocusedControl(control) {
      // The platform assigns a default focus as a sheet closes, which must not replace the opener.
      if (suspensionCount === 0) focusedControl = control;
    },
    clearFocusedControl() {
      focusedControl?.hideFocusRing?.();
      focusedControl = null;
    },
    suspendScope() {
      suspensionCount += 1;
      return () => {
        suspensionCount -= 1;
        if (suspensionCount === 0) focusedControl?.restoreFocus();
      };
    },
    isSuspended: () => suspensionCount > 0,
  };
}
