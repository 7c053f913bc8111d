import type { ReactNode } from 'react';

import { DateOrderRow } from '@/components/csv/DateOrderRow';
import { StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { findColumnField } from '@/lib/csv/columns';
import type { DateOrder } from '@/lib/csv/dateCell';
import type { TripCsv } from '@/lib/csv/parseTripCsv';
import { formatCount } from '@/lib/text/formatCount';

import { TextButton } from './TextButton';
import type { ParsedFile } from './useParsedFile';

interface FileSummaryProps {
  fileName: string;
  parsedFile: ParsedFile;
  onOpenColumns: () => void;
  onChangeDateOrder: (dateOrder: DateOrder) => void;
}

function describeCsv({ candidates, columns, columnMap }: TripCsv): string {
  const rowsText = formatCount(candidates.length, 'row');
  const unusedCount = columns.filter(
    ({ index, samples }) => samples.length > 0 && !findColumnField(columnMap, index),
  ).length;
  return unusedCount > 0
    ? `${rowsText} · ${formatCount(unusedCount, 'column')} left out`
    : rowsText;
}

export function FileSummary({
  fileName,
  parsedFile: { result, choices },
  onOpenColumns,
  onChangeDateOrder,
}: FileSummaryProps): ReactNode {
  const isOrderUnsettled = result.dateExample !== null && result.dateOrders.length > 1;
  return (
    <RowGroup>
      <StaticRow
        icon="document-text-outline"
        title={fileName}
        description={describeCsv(result)}
        trailing={<TextButton label="Columns" onPress={onOpenColumns} />}
      />
      {(isOrderUnsettled || choices.dateOrder) && (
        <DateOrderRow csv={result} icon="calendar-outline" onChange={onChangeDateOrder} />
      )}
    </RowGroup>
  );
}
