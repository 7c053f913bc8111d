import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Returns `value` as it was when the screen last had focus, so a hidden screen recomputes nothing. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
