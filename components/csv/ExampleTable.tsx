import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { createThemedStyles } from '@/components/ui/theme';
import { EXPORT_HEADERS } from '@/lib/csv/headers';
import { SPACING } from '@/lib/theme/metrics';

const COLUMNS = [
  { header: EXPORT_HEADERS.country, cells: ['Japan', 'Peru', 'Iceland'] },
  { header: EXPORT_HEADERS.startDate, cells: ['2 Apr 2024', '6 Aug 2025', '1 Jun 2026'] },
  { header: EXPORT_HEADERS.endDate, cells: ['9 Apr 2024', '3 Sep 2025', '8 Jun 2026'] },
];

/** An illustration of a minimal spreadsheet. Its text does not scale, as in a picture. */
export function ExampleTable(): ReactNode {
  const styles = useStyles();
  return (
    <Card
      accessible
      role="img"
      aria-label="A spreadsheet with the headings Country, Start date and End date"
      style={styles.table}
    >
      {COLUMNS.map(({ header, cells }, index) => (
        <View key={header} style={[styles.column, index > 0 && styles.columnSeparator]}>
          <AppText
            variant="caption"
            color="primaryLabel"
            allowFontScaling={false}
            style={styles.header}
          >
            {header}
          </AppText>
          {cells.map((cell) => (
            <View key={cell} style={styles.cell}>
              <AppText variant="caption" color="secondaryLabel" allowFontScaling={false}>
                {cell}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 320,
    marginBottom: SPACING.lg,
    padding: 0,
    overflow: 'hidden',
  },
  column: { flexGrow: 1 },
  columnSeparator: { borderLeftWidth: 1, borderLeftColor: colors.separator },
  header: { padding: 10, fontWeight: '700', backgroundColor: colors.primaryContainer },
  cell: { padding: 10, borderTopWidth: 1, borderTopColor: colors.separator },
}));
