import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { createThemedStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label?: string;
  error?: string;
  counter?: string;
  children: ReactNode;
}

/** Puts a label above a form control, and its error and counter below. */
export function Field({ label, error, counter, children }: FieldProps): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <AppText variant="label" color="secondaryLabel">
          {label}
        </AppText>
      )}
      {children}
      {(error ?? counter) !== undefined && (
        <View style={styles.footer}>
          <AppText role="alert" variant="caption" color="error" style={styles.error}>
            {error}
          </AppText>
          <AppText variant="caption" color={error ? 'error' : 'tertiaryLabel'}>
            {counter}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The bordered box of text and select fields. */
export const useFieldBoxStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.field,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primaryLabel, boxShadow: `0 0 0 1px ${colors.primaryLabel}` },
  invalid: { borderColor: colors.error },
}));

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: SPACING.sm },
  error: { flex: 1 },
});
