import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { createThemedStyles } from './theme';

interface SheetContentProps {
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A line above the footer shows that the content continues beneath it. */
export function SheetContent({ footer, children }: SheetContentProps): ReactNode {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = contentHeight - SPACING.lg > viewportHeight;
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer !== undefined && (
        <View style={[styles.footer, hasOverflow && styles.separatedFooter]}>{footer}</View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
  separatedFooter: { borderTopWidth: 1, borderTopColor: colors.separator },
}));
