import { useState, type ReactElement, type ReactNode } from 'react';

import { DestinationSheet } from '@/components/destinations/DestinationSheet';
import { ListRow, OptionRow } from '@/components/ui/ListRow';
import { getCountry } from '@/lib/countries/countries';
import type { ColumnMap } from '@/lib/csv/columns';

interface CountryRowProps {
  columnMap: ColumnMap;
  countryCode: string | undefined;
  onChange: (countryCode: string | undefined) => void;
}

function describeCountrySource(columnMap: ColumnMap, countryCode: string | undefined): string {
  if (countryCode) {
    const rowsText = 'country' in columnMap ? 'rows without one' : 'every row';
    return `${getCountry(countryCode).name} for ${rowsText}`;
  }
  if ('country' in columnMap) return 'Read from each row';
  if ('location' in columnMap) return 'Worked out from Location';
  return 'Choose one for every row';
}

/** Chooses one country for the whole file. */
export function CountryRow({ columnMap, countryCode, onChange }: CountryRowProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function clearCountry(): void {
    onChange(undefined);
    setIsSheetVisible(false);
  }

  function renderClearOption(query: string): ReactElement | null {
    if (query !== '' || !countryCode) return null;
    return (
      <OptionRow title="Work it out from each row" isSelected={false} onPress={clearCountry} />
    );
  }

  return (
    <>
      <ListRow
        title="Country"
        description={describeCountrySource(columnMap, countryCode)}
        onPress={() => setIsSheetVisible(true)}
      />
      <DestinationSheet
        title="Which country?"
        isCountryOnly
        isVisible={isSheetVisible}
        selectedCountryCodes={countryCode ? [countryCode] : []}
        renderExtraOption={renderClearOption}
        onSelect={(destination) => onChange(destination.countryCode)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
