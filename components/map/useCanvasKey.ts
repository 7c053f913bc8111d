import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * Returns a key that changes on Android each time the screen regains focus. A hidden screen is
 * detached from the window, and react-native-maps 1.27 does not restore the children of a map that
 * was still loading at that moment (`savedFeatures` in MapView.java).
 */
export function useCanvasKey(): number {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  const [canvasKey, setCanvasKey] = useState(0);
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    if (isFocused && Platform.OS === 'android') setCanvasKey(canvasKey + 1);
  }
  return canvasKey;
}
