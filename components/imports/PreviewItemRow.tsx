import { memo, type ReactNode } from 'react';

import { ChipButton } from '@/components/ui/ChipButton';
import { toDateRange } from '@/lib/dates/rangeSelection';
import { getItemText } from '@/lib/imports/importText';
import { listCountryChoices, type ItemEdit } from '@/lib/imports/itemEdits';
import { getItemFields, type PreviewItem } from '@/lib/imports/previewItem';
import { getDurationDays } from '@/lib/trips/tripStatus';
import { useToday } from '@/store/hooks';

import type { ItemSheetName } from './ItemSheets';
import { SelectableRow } from './SelectableRow';

interface Correction {
  label: string;
  sheetName: ItemSheetName;
}

interface PreviewItemRowProps extends PreviewItem {
  onEdit: (indexes: readonly number[], edit: ItemEdit) => void;
  onOpenSheet: (index: number, sheetName: ItemSheetName) => void;
}

/** Returns the button that sets the missing country or dates of an item under review. */
function findCorrection({ action, candidate, group }: PreviewItem): Correction | undefined {
  if (group !== 'needsReview') return undefined;
  const subjects = candidate.issues.map(({ subject }) => subject);
  if (action.type === 'none' || subjects.includes('country')) {
    const hasChoices = listCountryChoices(candidate).length > 0;
    return { label: 'Choose', sheetName: hasChoices ? 'details' : 'country' };
  }
  const lacksDates = action.type === 'markVisited' || subjects.includes('dates');
  return lacksDates ? { label: 'Set dates', sheetName: 'dates' } : undefined;
}

/** Takes the item's fields as props, so that `memo` skips a row whose item is only a new copy. */
export const PreviewItemRow = memo(function PreviewItemRow({
  onEdit,
  onOpenSheet,
  ...item
}: PreviewItemRowProps): ReactNode {
  const text = getItemText(item, useToday());
  const range = toDateRange(getItemFields(item));
  const correction = findCorrection(item);
  const openCorrection = (): void => onOpenSheet(item.index, correction?.sheetName ?? 'details');
  const toggleItem = (): void => onEdit([item.index], { isSelected: !item.isSelected });
  return (
    <SelectableRow
      {...text}
      dayCount={range && !correction ? getDurationDays(range) : undefined}
      action={
        correction && (
          <ChipButton
            label={correction.label}
            spokenLabel={`${correction.label}: ${text.title}`}
            onPress={openCorrection}
          />
        )
      }
      isSelected={item.isSelected}
      onToggle={item.action.type === 'none' ? openCorrection : toggleItem}
      onOpen={() => onOpenSheet(item.index, 'details')}
    />
  );
});
