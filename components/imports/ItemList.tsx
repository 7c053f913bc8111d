import { groupBy } from 'es-toolkit';
import { useCallback, useState, type ReactNode } from 'react';

import type { ItemEdit } from '@/lib/imports/itemEdits';
import type { PreviewGroupName, PreviewItem } from '@/lib/imports/previewItem';

import { ItemSheets, type ItemSheetName } from './ItemSheets';
import { PreviewItemRow } from './PreviewItemRow';
import { PreviewList, type PreviewSection } from './PreviewList';
import { TextButton } from './TextButton';

interface ItemListProps {
  header: ReactNode;
  items: readonly PreviewItem[];
  onEdit: (indexes: readonly number[], edit: ItemEdit) => void;
}

/** The three groups of an import's preview. */
export function ItemList({ header, items, onEdit }: ItemListProps): ReactNode {
  const [editedIndex, setEditedIndex] = useState(0);
  const [visibleSheet, setVisibleSheet] = useState<ItemSheetName | null>(null);
  const editedItem = items[editedIndex];
  const itemsByGroup: Partial<Record<PreviewGroupName, PreviewItem[]>> = groupBy(
    items,
    ({ group }) => group,
  );

  function createSection(
    title: string,
    groupItems: PreviewItem[] = [],
  ): PreviewSection<PreviewItem> {
    const selectableItems = groupItems.filter(({ action }) => action.type !== 'none');
    const isAllSelected = selectableItems.every(({ isSelected }) => isSelected);
    const label = isAllSelected ? 'Untick all' : 'Tick all';
    const toggleAll = (): void =>
      onEdit(
        selectableItems.map(({ index }) => index),
        { isSelected: !isAllSelected },
      );
    const action = selectableItems.length > 1 && (
      <TextButton label={label} spokenLabel={`${label}: ${title}`} onPress={toggleAll} />
    );
    return { title, items: groupItems, action };
  }

  const openSheet = useCallback((index: number, sheetName: ItemSheetName) => {
    setEditedIndex(index);
    setVisibleSheet(sheetName);
  }, []);

  return (
    <>
      <PreviewList
        header={header}
        sections={[
          createSection('Needs a look', itemsByGroup.needsReview),
          createSection('Ready', itemsByGroup.ready),
          createSection('Already here', itemsByGroup.existing),
        ]}
        renderItem={(item) => <PreviewItemRow {...item} onEdit={onEdit} onOpenSheet={openSheet} />}
      />
      {editedItem && (
        <ItemSheets
          item={editedItem}
          visibleSheet={visibleSheet}
          onChangeSheet={setVisibleSheet}
          // A corrected item takes its default selection again: it may now be ready, or a duplicate.
          onEdit={(edit) => onEdit([editedIndex], { ...edit, isSelected: undefined })}
        />
      )}
    </>
  );
}
