import type { Settings } from '@/lib/settings/settings';
import type { Tombstone, Trip } from '@/lib/trips/trip';

import type { Credentials } from './credentials';
import type { Account } from './sessionDocument';

/** A server document that has not been validated. */
export interface RemoteDocument {
  id: string;
  /** The server time of the last write, in milliseconds. */
  syncedAt: number;
  fields: object;
}

export interface TripPage {
  documents: RemoteDocument[];
  /** Null on the last page. */
  fetchNextPage: (() => Promise<TripPage>) | null;
}

/** The documents of one account. Reads never come from a cache. Failures are `CloudError`s. */
export interface CloudConnection {
  /** Returns a past server time, which is current only if `forceRefresh` is true. */
  fetchServerTime(forceRefresh: boolean): Promise<number>;
  /** Returns the trips whose `syncedAt` exceeds `cursor`, in ascending order of `syncedAt`. */
  fetchChangedTrips(cursor: number): Promise<TripPage>;
  /** Omits the `ids` that do not exist. */
  fetchTrips(ids: readonly string[]): Promise<RemoteDocument[]>;
  fetchSettings(): Promise<RemoteDocument | null>;
  /** Writes all of `values` or none, in one request. */
  writeTrips(values: readonly (Trip | Tombstone)[]): Promise<void>;
  writeSettings(settings: Settings): Promise<void>;
  deleteAllDocuments(): Promise<void>;
  /** Calls `onChange` whenever a fetch may have a new outcome, until the connection is closed. */
  watchChanges(onChange: () => void): void;
  /** Discards unsent writes. Later reads and writes reject. */
  close(): Promise<void>;
}

/** Failures are `CloudError`s. */
export interface CloudService {
  signIn(credentials: Credentials): Promise<Account>;
  createAccount(credentials: Credentials): Promise<Account>;
  sendPasswordReset(email: string): Promise<void>;
  reauthenticate(account: Account, password: string): Promise<void>;
  deleteUser(account: Account): Promise<void>;
  /** Works offline. */
  signOut(): Promise<void>;
  /** At most one connection may be open at a time. */
  openConnection(account: Account): CloudConnection;
}

/** Loads the vendor's SDK on the first call. */
export type CloudLoader = () => Promise<CloudService>;
