import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const EDITOR_SEGMENTS = ['new-trip', 'edit-trip', 'new-stay-limit', 'edit-stay-limit'];

/** Above the longest interval that iOS and Android treat as a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Absorbs touches just after an editor opens or closes. Save has the same position as Add, Edit
 * and Delete on the screens below, so the second tap of a double tap would press the other control.
 */
export function DoubleTapGuard(): ReactNode {
  const isEditorOpen = useSegments().some((segment) => EDITOR_SEGMENTS.includes(segment));
  const [wasEditorOpen, setWasEditorOpen] = useState(isEditorOpen);
  const isActive = isEditorOpen !== wasEditorOpen;

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setWasEditorOpen(isEditorOpen), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive, isEditorOpen]);

  if (!isActive) return null;
  return <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}
