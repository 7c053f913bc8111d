import { isEqual } from 'es-toolkit';

import { combineUnsubscribes } from '@/lib/platformEvents';
import { throwIfAborted } from '@/lib/sync/abort';
import type { LocalReplica } from '@/lib/sync/cycleContext';
import type { Session } from '@/lib/sync/sessionDocument';

import type { DocumentStore } from './documentStore';
import type { SettingsStore } from './settingsStore';
import type { TripStore } from './tripStore';

export interface ReplicaStores {
  sessionStore: DocumentStore<Session>;
  settingsStore: SettingsStore;
  tripStore: TripStore;
}

/**
 * Presents the stores to the sync engine. Each update checks `signal` inside its store's write
 * queue, so a response that arrives after sign-out changes nothing.
 */
export function createLocalReplica(
  { sessionStore, settingsStore, tripStore }: ReplicaStores,
  getDeviceTime: () => number,
  signal: AbortSignal,
): LocalReplica {
  return {
    getDeviceTime,
    getSession: sessionStore.getState,
    getSettings: settingsStore.getState,
    getTripRecords: tripStore.getRecords,
    getUnreadableRecords: () => tripStore.getState().unreadableRecords,
    subscribeToChanges: (listener) =>
      combineUnsubscribes([tripStore.subscribe(listener), settingsStore.subscribe(listener)]),
    updateSession: (changes) =>
      sessionStore.updateDocument((session) => {
        throwIfAborted(signal);
        const updatedSession = { ...session, ...changes };
        return isEqual(updatedSession, session) ? session : updatedSession;
      }),
    updateSettings: (update) =>
      settingsStore.updateDocument((record) => {
        throwIfAborted(signal);
        return update(record);
      }),
    updateTrips: (planChanges) =>
      tripStore.applyChanges((records) => {
        throwIfAborted(signal);
        return planChanges(records);
      }),
  };
}
