import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFieldBoxStyles } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/lib/theme/metrics';

interface OptionalFieldProps {
  icon: IconName;
  title: string;
  value: string | null;
  /** Shown while `value` is null. */
  hint?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A one-line field that opens a picker for a value which most trips leave out. */
export function OptionalField({
  icon,
  title,
  value,
  hint = 'Optional',
  isDisabled,
  onPress,
}: OptionalFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${title}: ${value ?? hint}`}
      disabled={isDisabled}
      onPress={openPicker}
      style={[boxStyles.box, styles.content]}
    >
      <Icon name={icon} color={value ? 'primaryLabel' : 'label'} />
      <AppText style={layoutStyles.grow}>{title}</AppText>
      <AppText variant={value ? 'label' : 'caption'} color={value ? 'label' : 'tertiaryLabel'}>
        {value ?? hint}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
});
