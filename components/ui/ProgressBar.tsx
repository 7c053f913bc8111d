import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/metrics';

import { useColors } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  fillColor?: string;
  trackColor?: string;
}

export function ProgressBar({
  label,
  progress,
  fillColor,
  trackColor,
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percentage = clamp(progress, 0, 1) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.bar, { backgroundColor: trackColor ?? colors.fill }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: fillColor ?? colors.primaryLabel },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
