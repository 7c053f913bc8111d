import { useCallback, useState, type ReactNode } from 'react';

import { PreviewList } from '@/components/imports/PreviewList';
import { TextButton } from '@/components/imports/TextButton';
import { StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { RestoreItem } from '@/lib/backup/restoreItems';
import {
  getRestoreChoice,
  type RestoreChoice,
  type RestoreChoices,
} from '@/lib/backup/restorePlan';
import type { RejectedEntry } from '@/lib/imports/rejectedEntry';
import type { TripContent } from '@/lib/trips/trip';
import { formatSchedule } from '@/lib/trips/tripText';
import { useToday } from '@/store/hooks';

import { DifferenceDetails } from './DifferenceDetails';
import { RestoreItemRow } from './RestoreItemRow';

export interface RestoreSections {
  rejectedEntries: readonly RejectedEntry[];
  differentItems: readonly RestoreItem[];
  newItems: readonly RestoreItem[];
  identicalTrips: readonly TripContent[];
}

interface RestoreListProps {
  fileName: string;
  sections: RestoreSections;
  choices: RestoreChoices;
  onChoose: (items: readonly RestoreItem[], choice: RestoreChoice) => void;
}

export function RestoreList({
  fileName,
  sections,
  choices,
  onChoose,
}: RestoreListProps): ReactNode {
  const { rejectedEntries, differentItems, newItems, identicalTrips } = sections;
  const today = useToday();
  // The item outlives `isComparing`, so that the sheet keeps its content while it closes.
  const [comparedItem, setComparedItem] = useState<RestoreItem | null>(null);
  const [isComparing, setIsComparing] = useState(false);
  const getChoice = ({ id, difference }: RestoreItem): RestoreChoice =>
    getRestoreChoice(choices, id, difference);
  const hasSkippedNewItem = newItems.some((item) => getChoice(item) === 'skip');

  const openComparison = useCallback((item: RestoreItem) => {
    setComparedItem(item);
    setIsComparing(true);
  }, []);

  function chooseAndClose(item: RestoreItem, choice: RestoreChoice): void {
    onChoose([item], choice);
    setIsComparing(false);
  }

  function renderRow(row: RestoreItem | RejectedEntry | TripContent): ReactNode {
    if ('listComparisons' in row)
      return (
        <RestoreItemRow
          item={row}
          choice={getChoice(row)}
          onChoose={onChoose}
          onCompare={openComparison}
        />
      );
    if ('reason' in row)
      return (
        <StaticRow
          icon="alert-circle-outline"
          isDestructive
          title={row.label}
          description={row.reason}
        />
      );
    return (
      <StaticRow emoji={row.emoji} title={row.title} description={formatSchedule(row, today)} />
    );
  }

  const toggleAllButton = newItems.length > 1 && (
    <TextButton
      label={hasSkippedNewItem ? 'Tick all' : 'Untick all'}
      onPress={() => onChoose(newItems, hasSkippedNewItem ? 'merge' : 'skip')}
    />
  );
  return (
    <>
      <PreviewList<RestoreItem | RejectedEntry | TripContent>
        header={
          <RowGroup>
            <StaticRow icon="document-text-outline" title={fileName} />
          </RowGroup>
        }
        sections={[
          { title: 'Can’t be restored', items: rejectedEntries },
          { title: 'Different', items: differentItems },
          { title: 'New', items: newItems, action: toggleAllButton },
          { title: 'Identical', items: identicalTrips },
        ]}
        renderItem={renderRow}
      />
      {comparedItem && (
        <Sheet
          title={comparedItem.title}
          isVisible={isComparing}
          onClose={() => setIsComparing(false)}
        >
          <DifferenceDetails
            item={comparedItem}
            choice={getChoice(comparedItem)}
            onChoose={(choice) => chooseAndClose(comparedItem, choice)}
          />
        </Sheet>
      )}
    </>
  );
}
