import type { ReactNode } from 'react';

import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Shown before `label` and not announced. */
  emoji?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single-choice group. */
export function Chip({ label, emoji, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useChipStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText
        variant="label"
        color={isSelected ? 'primaryLabel' : 'secondaryLabel'}
        style={styles.label}
      >
        {emoji ? `${emoji} ${label}` : label}
      </AppText>
    </Touchable>
  );
}

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

export function RemovableChip({ label, onRemove }: RemovableChipProps): ReactNode {
  const styles = useChipStyles();
  return (
    <Touchable
      aria-label={`Remove ${label}`}
      onPress={onRemove}
      style={[styles.chip, styles.selected]}
    >
      <AppText variant="label" color="primaryLabel" style={styles.label}>
        {label}
      </AppText>
      <Icon name="close" size={16} color="primaryLabel" />
    </Touchable>
  );
}

export const useChipStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primaryLabel, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
