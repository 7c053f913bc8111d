import type { Logger } from '@/lib/errors/logger';
import type { UnreadableReason } from '@/lib/formats/migrations';
import type { Unsubscribe } from '@/lib/platformEvents';
import type { SettingsRecord } from '@/lib/settings/settingsDocument';
import type { TripChanges, TripRecords } from '@/lib/storage/tripRecords';

import type { CloudConnection } from './cloudService';
import type { SizedRequestRunners } from './requestSize';
import type { Session } from './sessionDocument';

/** The device's side of a cycle. An update resolves once it is stored. */
export interface LocalReplica {
  getDeviceTime(): number;
  getSession(): Session;
  getSettings(): SettingsRecord;
  getTripRecords(): TripRecords;
  getUnreadableRecords(): ReadonlyMap<string, UnreadableReason>;
  /** Calls `listener` after each change to a trip or the settings. */
  subscribeToChanges(listener: () => void): Unsubscribe;
  updateSession(changes: Partial<Session>): Promise<void>;
  updateSettings(update: (record: SettingsRecord) => SettingsRecord): Promise<void>;
  updateTrips(planChanges: (records: TripRecords) => TripChanges): Promise<void>;
}

/** Counts trips. A download has no `totalCount`, because pages are fetched until one is short. */
export type SyncProgress =
  | { direction: 'download'; completedCount: number }
  | { direction: 'upload'; completedCount: number; totalCount: number };

/** All the I/O of one cycle. */
export interface CycleContext extends SizedRequestRunners {
  uid: string;
  connection: CloudConnection;
  logger: Logger;
  replica: LocalReplica;
  /** Called only for a transfer that takes several requests. */
  onProgress(progress: SyncProgress): void;
}
