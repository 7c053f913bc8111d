import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Returns `value` while the screen is focused, and the last such value while it is hidden. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) setFocusedValue(value);
  return focusedValue;
}
