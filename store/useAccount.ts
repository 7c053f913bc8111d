import { useStore } from 'zustand';

import type { Account } from '@/lib/sync/sessionDocument';

import { useStores } from './StoreProvider';

/** Returns null while signed out. */
export function useAccount(): Account | null {
  return useStore(useStores().sessionStore, (session) => session.account);
}
