import type { ReactNode } from 'react';

import { DateOrderRow } from '@/components/csv/DateOrderRow';
import { StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { findColumnField } from '@/lib/csv/columns';
import type { DateOrder } from '@/lib/csv/dateCell';
import type { TripCsv } from '@/lib/csv/parseTripCsv';
import type { ParsedCalendar } from '@/lib/ics/parseTripIcs';
import { formatCount } from '@/lib/text/formatCount';

import { TextButton } from './TextButton';
import type { ParsedFile } from './useParsedFile';

interface FileSummaryProps {
  fileName: string;
  parsedFile: ParsedFile;
  onOpenColumns: () => void;
  onChangeDateOrder: (dateOrder: DateOrder) => void;
}

function describeCounts(entriesText: string, omittedCount: number, omittedNoun: string): string {
  if (omittedCount === 0) return entriesText;
  return `${entriesText}\n${formatCount(omittedCount, omittedNoun)} left out`;
}

function describeCsv({ candidates, columns, columnMap }: TripCsv): string {
  const unusedCount = columns.filter(
    ({ index, samples }) => samples.length > 0 && !findColumnField(columnMap, index),
  ).length;
  return describeCounts(formatCount(candidates.length, 'row'), unusedCount, 'column');
}

function describeCalendar({ candidates, omittedEventCount }: ParsedCalendar): string {
  return describeCounts(
    formatCount(candidates.length, 'possible trip'),
    omittedEventCount,
    'other event',
  );
}

export function FileSummary({
  fileName,
  parsedFile: { result, choices },
  onOpenColumns,
  onChangeDateOrder,
}: FileSummaryProps): ReactNode {
  const fileRowProps = { icon: 'document-text-outline', title: fileName } as const;
  if ('omittedEventCount' in result) {
    return (
      <RowGroup>
        <StaticRow {...fileRowProps} description={describeCalendar(result)} />
      </RowGroup>
    );
  }

  const isOrderAmbiguous = result.dateExample !== null && result.dateOrders.length > 1;
  return (
    <RowGroup>
      <StaticRow
        {...fileRowProps}
        description={describeCsv(result)}
        trailing={<TextButton label="Columns" onPress={onOpenColumns} />}
      />
      {(isOrderAmbiguous || choices.dateOrder) && (
        <DateOrderRow csv={result} icon="calendar-outline" onChange={onChangeDateOrder} />
      )}
    </RowGroup>
  );
}
