import { FlashList } from '@shopify/flash-list';
import { uniq } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/CardSegment';
import { ChipButton } from '@/components/ui/ChipButton';
import { layoutStyles } from '@/components/ui/layout';
import { useIsLargeText } from '@/components/ui/theme';
import { assignColumn, findColumnField, type ColumnMap, type CsvColumn } from '@/lib/csv/columns';
import { quoteCell } from '@/lib/csv/csvErrors';
import { COLUMN_FIELD_LABELS, COLUMN_FIELDS } from '@/lib/csv/headers';
import { SPACING } from '@/lib/theme/metrics';

import { OptionSheet } from './OptionSheet';

const LEAVE_OUT = 'Leave out';
const VISIBLE_SAMPLE_COUNT = 3;
const FIELD_OPTIONS = [
  { value: undefined, title: LEAVE_OUT },
  ...COLUMN_FIELDS.map((field) => ({ value: field, title: COLUMN_FIELD_LABELS[field] })),
];

interface ColumnListProps {
  columns: readonly CsvColumn[];
  columnMap: ColumnMap;
  header: ReactElement;
  footer: ReactElement;
  onChange: (columnMap: ColumnMap) => void;
}

export function ColumnList({
  columns,
  columnMap,
  header,
  footer,
  onChange,
}: ColumnListProps): ReactNode {
  const isLargeText = useIsLargeText();
  const [sheet, setSheet] = useState({ isVisible: false, index: 0, name: '' });

  function renderColumn({ index, name, samples }: CsvColumn): ReactNode {
    const field = findColumnField(columnMap, index);
    const label = field ? COLUMN_FIELD_LABELS[field] : LEAVE_OUT;
    return (
      <View style={[styles.row, isLargeText && styles.stackedRow]}>
        <View accessible style={!isLargeText && layoutStyles.fill}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="tertiaryLabel" numberOfLines={1}>
            {uniq(samples).slice(0, VISIBLE_SAMPLE_COUNT).join(' · ') || 'Empty'}
          </AppText>
        </View>
        <ChipButton
          label={label}
          spokenLabel={`${name}: ${label}`}
          trailingIcon="chevron-down"
          isHighlighted={field !== undefined}
          onPress={() => setSheet({ isVisible: true, index, name })}
        />
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={columns}
        renderItem={({ item: column, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === columns.length - 1}>
            {renderColumn(column)}
          </CardSegment>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      <OptionSheet
        title={`What’s in ${quoteCell(sheet.name)}?`}
        isVisible={sheet.isVisible}
        options={FIELD_OPTIONS}
        selectedValue={findColumnField(columnMap, sheet.index)}
        onSelect={(field) => onChange(assignColumn(columnMap, sheet.index, field))}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start' },
});
