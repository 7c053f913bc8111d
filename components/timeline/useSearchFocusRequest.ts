import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/store/StoreProvider';

/** Returns the ref of the input that the search shortcut focuses, once its screen is in front. */
export function useSearchFocusRequest(): RefObject<TextInput | null> {
  const { tripListStore } = useStores();
  const isRequested = useStore(tripListStore, (state) => state.isSearchFocusRequested);
  const isScreenFocused = useIsFocused();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!isRequested || !isScreenFocused) return;
    inputRef.current?.focus();
    tripListStore.setIsSearchFocusRequested(false);
  }, [isRequested, isScreenFocused, tripListStore]);

  return inputRef;
}
