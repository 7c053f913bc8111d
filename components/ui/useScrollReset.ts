import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';

/** Scrolls to the top when `contentKey` changes. A list keeps its offset when its data is replaced. */
export function useScrollReset<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  contentKey: string | boolean,
): void {
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, contentKey]);
}
