import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { layoutStyles } from './layout';
import { useIsLargeText } from './theme';
import { SPACING } from '@/lib/theme/metrics';

export const INVALID_FORM_MESSAGE = 'Not saved yet. Check the marked fields.';

export interface EditorHeaderProps {
  title: string;
  errorMessage: string | undefined;
  onCancel: () => void;
  onSave: () => void;
}

/** Stays above the form, so that Save and its outcome are visible at any scroll position. */
export function EditorHeader({
  title,
  errorMessage,
  onCancel,
  onSave,
}: EditorHeaderProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={[layoutStyles.contentColumn, styles.header]}>
      <View style={styles.row}>
        {isLargeText ? (
          <IconButton icon="close" label="Cancel" onPress={onCancel} />
        ) : (
          <Button
            label="Cancel"
            variant="plain"
            isCompact
            onPress={onCancel}
            style={styles.cancel}
          />
        )}
        <AppText
          role="heading"
          variant="section"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
        {isLargeText ? (
          <IconButton icon="checkmark" label="Save" variant="primary" onPress={onSave} />
        ) : (
          <Button label="Save" isCompact onPress={onSave} />
        )}
      </View>
      {errorMessage !== undefined && <Banner message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  cancel: { marginLeft: -SPACING.md, marginRight: SPACING.sm, paddingHorizontal: SPACING.md },
  title: { flex: 1, textAlign: 'center' },
});
