import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const EDITOR_SEGMENTS = ['new-trip', 'edit-trip'];

/** Above the longest interval that iOS and Android treat as a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Absorbs touches just after the editor closes. The second tap of a double tap on Save or Cancel
 * would otherwise press the control in the same position on the screen below, such as Delete.
 */
export function DoubleTapGuard(): ReactNode {
  const isEditorOpen = useSegments().some((segment) => EDITOR_SEGMENTS.includes(segment));
  const [isArmed, setIsArmed] = useState(false);
  if (isEditorOpen && !isArmed) setIsArmed(true);
  const isActive = isArmed && !isEditorOpen;

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setIsArmed(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive]);

  if (!isActive) return null;
  return <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}
