import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { useChipStyles } from './Chip';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipButtonProps {
  label: string;
  /** Names the row that the button belongs to. */
  spokenLabel: string;
  trailingIcon?: IconName;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A small button at the end of a row. Its touch target is taller than its outline. */
export function ChipButton({
  label,
  spokenLabel,
  trailingIcon,
  isHighlighted = false,
  onPress,
}: ChipButtonProps): ReactNode {
  const chipStyles = useChipStyles();
  const color = isHighlighted ? 'primaryLabel' : 'secondaryLabel';
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.target}>
      <View style={[chipStyles.chip, styles.chip, isHighlighted && chipStyles.selected]}>
        <AppText variant="label" color={color} style={chipStyles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  chip: { minHeight: 36, paddingHorizontal: SPACING.md },
});
