import type { ReactNode } from 'react';

import { ChipButton } from '@/components/ui/ChipButton';
import { toDateRange } from '@/lib/dates/rangeSelection';
import { getItemText } from '@/lib/imports/importText';
import { listCountryChoices } from '@/lib/imports/itemEdits';
import { getItemFields, type PreviewItem } from '@/lib/imports/previewItem';
import { getDurationDays } from '@/lib/trips/tripStatus';
import { useToday } from '@/store/hooks';

import type { ItemSheetName } from './ItemSheets';
import { SelectableRow } from './SelectableRow';

interface Correction {
  label: string;
  sheetName: ItemSheetName;
}

interface PreviewItemRowProps {
  item: PreviewItem;
  onToggle: () => void;
  onOpenSheet: (sheetName: ItemSheetName) => void;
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

export function PreviewItemRow({ item, onToggle, onOpenSheet }: PreviewItemRowProps): ReactNode {
  const text = getItemText(item, useToday());
  const range = toDateRange(getItemFields(item));
  const correction = findCorrection(item);
  const openCorrection = (): void => onOpenSheet(correction?.sheetName ?? 'details');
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
      onToggle={item.action.type === 'none' ? openCorrection : onToggle}
      onOpen={() => onOpenSheet('details')}
    />
  );
}
