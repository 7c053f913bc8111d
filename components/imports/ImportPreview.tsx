import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layout';
import { createThemedStyles } from '@/components/ui/theme';
import { buildPreviewRows } from '@/lib/imports/previewRows';
import type { RejectedEntry } from '@/lib/imports/rejectedEntry';
import { SPACING } from '@/lib/theme/metrics';

import { PreviewListRow } from './PreviewListRow';
import { PreviewSummary, type PreviewSummaryProps } from './PreviewSummary';

export interface ImportPreviewProps extends PreviewSummaryProps {
  rejectedEntries: readonly RejectedEntry[];
  /** The main action and its error, which stay visible below the list. */
  children: ReactNode;
}

/** Lists what saving a file would do, whatever the file's format. */
export function ImportPreview({
  rejectedEntries,
  children,
  ...summaryProps
}: ImportPreviewProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { groups } = summaryProps;
  const rows = useMemo(() => buildPreviewRows(groups, rejectedEntries), [groups, rejectedEntries]);
  const rowStyle = [layoutStyles.contentColumn, styles.row];
  return (
    <>
      <FlashList
        data={rows}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => (
          <View style={rowStyle}>
            <PreviewListRow row={row} />
          </View>
        )}
        ListHeaderComponent={
          <View style={rowStyle}>
            <PreviewSummary {...summaryProps} />
          </View>
        }
      />
      <View style={[styles.footer, { paddingBottom: Math.max(bottom, SPACING.md) }]}>
        <View style={[layoutStyles.contentColumn, styles.actions]}>{children}</View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingBottom: SPACING.md },
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.card,
  },
  actions: { gap: SPACING.sm },
}));
