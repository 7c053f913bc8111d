import type { JsonObject } from '@/lib/formats/migration';

import type { Credentials } from './credentials';
import type { Account } from './sessionDocument';

export interface ServerTimestamp {
  seconds: number;
  nanoseconds: number;
}

/** Orders the documents of a pull. `id` breaks ties, because a batch has one `syncedAt`. */
export interface DocumentPosition {
  id: string;
  /** The server time of the last write. */
  syncedAt: ServerTimestamp;
}

/** A server document that has not been validated. */
export interface RemoteDocument extends DocumentPosition {
  fields: JsonObject;
}

/** Every field of a document apart from `syncedAt`. */
export interface DocumentWrite {
  id: string;
  fields: JsonObject;
}

interface TripPageRequest {
  /** The first page starts after this `syncedAt`, in milliseconds. */
  cursor: number;
  /** The end of the previous page, or null for the first page. */
  lastPosition: DocumentPosition | null;
  pageSize: number;
}

export interface TripPage {
  documents: RemoteDocument[];
  isLastPage: boolean;
}

/** The documents of one account. Reads never come from a cache. Failures are `CloudError`s. */
export interface CloudConnection {
  /** Returns a past server time, which is current only if `forceRefresh` is true. */
  fetchServerTime(forceRefresh: boolean): Promise<number>;
  /** Returns trips in ascending order of `DocumentPosition`. */
  fetchChangedTrips(request: TripPageRequest): Promise<TripPage>;
  /** Omits the `ids` that do not exist. */
  fetchTrips(ids: readonly string[]): Promise<RemoteDocument[]>;
  fetchSettings(): Promise<RemoteDocument | null>;
  /** Applies all of `writes` or none, in one request. */
  writeTrips(writes: readonly DocumentWrite[]): Promise<void>;
  writeSettings(write: DocumentWrite): Promise<void>;
  checkHasDeletionMarker(): Promise<boolean>;
  /** While the marker exists, the server denies `writeTrips` and `writeSettings`. */
  writeDeletionMarker(): Promise<void>;
  removeDeletionMarker(): Promise<void>;
  /**
   * Deletes the trips, `pageSize` at a time, then the settings. Without the deletion marker, it
   * stops and rejects with `deletionCancelled`.
   */
  deleteAllDocuments(pageSize: number): Promise<void>;
  /** Calls `onChange` whenever a fetch may have a new outcome, until the connection is closed. */
  watchChanges(onChange: () => void): void;
  /** Discards unsent writes. Later reads and writes reject. */
  close(): Promise<void>;
}

/** Failures are `CloudError`s. */
export interface CloudService {
  signIn(credentials: Credentials): Promise<Account>;
  createAccount(credentials: Credentials): Promise<Account>;
  /** Stores the token, which `signIn` and `createAccount` keep in memory only. */
  persistSignIn(): Promise<void>;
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
