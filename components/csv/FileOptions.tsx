import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { CsvChoices, TripCsv } from '@/lib/csv/parseTripCsv';
import { getYear } from '@/lib/dates/calendarDate';
import { useToday } from '@/store/hooks';

import { CountryRow } from './CountryRow';
import { DateOrderRow } from './DateOrderRow';
import { OptionSheet } from './OptionSheet';

const FUTURE_YEAR_COUNT = 2;
const PAST_YEAR_COUNT = 30;

export interface FileOptionsProps {
  csv: TripCsv;
  choices: CsvChoices;
  /** Receives only the choices that changed. */
  onChange: (choices: CsvChoices) => void;
}

function describeFirstRow(hasHeaderRow: boolean): string {
  return hasHeaderRow ? 'Headings' : 'A trip';
}

/** The choices that apply to every row of a spreadsheet. */
export function FileOptions({ csv, choices, onChange }: FileOptionsProps): ReactNode {
  const currentYear = getYear(useToday());
  const years = range(currentYear + FUTURE_YEAR_COUNT, currentYear - PAST_YEAR_COUNT, -1);
  const [visibleSheet, setVisibleSheet] = useState<'year' | 'firstRow' | null>(null);
  return (
    <>
      <RowGroup>
        <CountryRow
          columnMap={csv.columnMap}
          countryCode={choices.countryCode}
          onChange={(countryCode) => onChange({ countryCode })}
        />
        <DateOrderRow csv={csv} onChange={(dateOrder) => onChange({ dateOrder })} />
        {csv.hasYearlessDates && (
          <ListRow
            title="Year"
            description={`${choices.year ?? 'Choose one'} for dates without a year`}
            onPress={() => setVisibleSheet('year')}
          />
        )}
        <ListRow
          title="First row"
          description={describeFirstRow(csv.hasHeaderRow)}
          onPress={() => setVisibleSheet('firstRow')}
        />
      </RowGroup>
      <OptionSheet
        title="Which year?"
        isVisible={visibleSheet === 'year'}
        options={years.map((year) => ({ value: year, title: String(year) }))}
        selectedValue={choices.year}
        onSelect={(year) => onChange({ year })}
        onClose={() => setVisibleSheet(null)}
      />
      <OptionSheet
        title="What’s in the first row?"
        isVisible={visibleSheet === 'firstRow'}
        options={[true, false].map((value) => ({ value, title: describeFirstRow(value) }))}
        selectedValue={csv.hasHeaderRow}
        onSelect={(hasHeaderRow) => onChange({ hasHeaderRow })}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}
