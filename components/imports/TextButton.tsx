import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE } from '@/lib/theme/metrics';

interface TextButtonProps {
  label: string;
  spokenLabel?: string;
  onPress: () => void;
}

/** A button without padding, so that its text aligns with the edge of a heading or a row. */
export function TextButton({ label, spokenLabel = label, onPress }: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.button}>
      <AppText variant="label" color="primaryLabel">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    borderRadius: RADIUS.field,
  },
});
