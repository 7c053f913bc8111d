import type { ReactNode } from 'react';

import { DateRangeSheet } from '@/components/calendar/DateRangeSheet';
import { DestinationSheet } from '@/components/destinations/DestinationSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { getItemText } from '@/lib/imports/importText';
import type { ItemEdit } from '@/lib/imports/itemEdits';
import { getItemFields, type PreviewItem } from '@/lib/imports/previewItem';
import { useToday } from '@/store/hooks';

import { ItemDetails } from './ItemDetails';

export type ItemSheetName = 'details' | 'country' | 'dates';

interface ItemSheetsProps {
  item: PreviewItem;
  visibleSheet: ItemSheetName | null;
  onChangeSheet: (sheetName: ItemSheetName | null) => void;
  onEdit: (edit: ItemEdit) => void;
}

/** The sheets in which the user sets the country and dates of one item. */
export function ItemSheets({
  item,
  visibleSheet,
  onChangeSheet,
  onEdit,
}: ItemSheetsProps): ReactNode {
  const { title } = getItemText(item, useToday());
  const { countryCode, startDate = null, endDate = null } = getItemFields(item);
  const { deferAction, runDeferredAction } = useDeferredAction();
  const closeSheet = (): void => onChangeSheet(null);

  function selectSuggestion(code: string): void {
    onEdit({ countryCode: code });
    closeSheet();
  }

  function replaceDetails(sheetName: ItemSheetName): void {
    deferAction(() => onChangeSheet(sheetName));
    closeSheet();
  }

  return (
    <>
      <Sheet
        title={title}
        isVisible={visibleSheet === 'details'}
        onClose={closeSheet}
        onClosed={runDeferredAction}
      >
        <ItemDetails item={item} onSelectCountry={selectSuggestion} onEdit={replaceDetails} />
      </Sheet>
      <DestinationSheet
        title="Which country?"
        isCountryOnly
        isVisible={visibleSheet === 'country'}
        selectedCountryCodes={countryCode ? [countryCode] : []}
        onSelect={(destination) => onEdit({ countryCode: destination.countryCode })}
        onClose={closeSheet}
      />
      <DateRangeSheet
        isVisible={visibleSheet === 'dates'}
        startDate={startDate}
        endDate={endDate}
        onChange={(range) => onEdit({ range })}
        onClose={closeSheet}
      />
    </>
  );
}
