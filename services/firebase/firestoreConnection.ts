import { chunk } from 'es-toolkit';
import { onAuthStateChanged, type Auth } from 'firebase/auth';
import {
  collection,
  deleteDoc,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  terminate,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type FirestoreError,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';

import type { Unsubscribe } from '@/lib/platformEvents';
import type { CloudConnection, RemoteDocument, TripPage } from '@/lib/sync/cloudService';
import { serializeTripDocument } from '@/lib/sync/tripDocument';

import { getSignedInUser } from './authentication';
import { runRequest } from './request';

const PAGE_SIZE = 500;
/** Firestore's limit on the values of an `in` filter. */
const MAX_IDS_PER_QUERY = 30;

function toRemoteDocument(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const { syncedAt, ...fields } = snapshot.data();
  return {
    id: snapshot.id,
    fields,
    syncedAt: syncedAt instanceof Timestamp ? syncedAt.toMillis() : 0,
  };
}

/** Takes ownership of `firestore`: closing the connection terminates it. */
export function createFirestoreConnection(
  firestore: Firestore,
  auth: Auth,
  uid: string,
): CloudConnection {
  const tripCollection = collection(firestore, 'users', uid, 'trips');
  const settingsReference = doc(firestore, 'users', uid, 'settings', 'main');
  const unsubscribeFunctions: Unsubscribe[] = [];
  let listenerError: FirestoreError | null = null;

  /** A failed listener never fires again, so it fails the connection, which the caller replaces. */
  function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    return runRequest(() => (listenerError ? Promise.reject(listenerError) : request()));
  }

  async function queryTrips(...constraints: QueryConstraint[]): Promise<QueryDocumentSnapshot[]> {
    return (await sendRequest(() => getDocsFromServer(query(tripCollection, ...constraints)))).docs;
  }

  /** Later pages start after a document, because all documents of a batch share one `syncedAt`. */
  async function fetchPage(start: QueryConstraint): Promise<TripPage> {
    const snapshots = await queryTrips(orderBy('syncedAt'), start, limit(PAGE_SIZE));
    const isLastPage = snapshots.length < PAGE_SIZE;
    return {
      documents: snapshots.map(toRemoteDocument),
      fetchNextPage: isLastPage ? null : () => fetchPage(startAfter(snapshots.at(-1))),
    };
  }

  return {
    fetchServerTime: (forceRefresh) =>
      runRequest(async () => {
        const user = await getSignedInUser(auth, uid);
        return Date.parse((await user.getIdTokenResult(forceRefresh)).issuedAtTime);
      }),

    fetchChangedTrips: (cursor) => fetchPage(where('syncedAt', '>', Timestamp.fromMillis(cursor))),

    async fetchTrips(ids) {
      const snapshots: QueryDocumentSnapshot[] = [];
      for (const idChunk of chunk(ids, MAX_IDS_PER_QUERY)) {
        snapshots.push(...(await queryTrips(where(documentId(), 'in', idChunk))));
      }
      return snapshots.map(toRemoteDocument);
    },

    async fetchSettings() {
      const snapshot = await sendRequest(() => getDocFromServer(settingsReference));
      return snapshot.exists() ? toRemoteDocument(snapshot) : null;
    },

    writeTrips: (values) =>
      sendRequest(() => {
        const batch = writeBatch(firestore);
        for (const value of values) {
          const fields = { ...serializeTripDocument(value), syncedAt: serverTimestamp() };
          // A merged tombstone would leave the trip's text on the server.
          batch.set(doc(tripCollection, value.id), fields, { merge: value.deletedAt === null });
        }
        return batch.commit();
      }),

    writeSettings: (settings) =>
      sendRequest(() =>
        setDoc(settingsReference, { ...settings, syncedAt: serverTimestamp() }, { merge: true }),
      ),

    async deleteAllDocuments() {
      let snapshots = await queryTrips(limit(PAGE_SIZE));
      while (snapshots.length > 0) {
        const batch = writeBatch(firestore);
        for (const { ref } of snapshots) batch.delete(ref);
        await sendRequest(() => batch.commit());
        snapshots = await queryTrips(limit(PAGE_SIZE));
      }
      await sendRequest(() => deleteDoc(settingsReference));
    },

    watchChanges(onChange) {
      const observer = {
        next({ metadata }: { metadata: SnapshotMetadata }): void {
          if (!metadata.hasPendingWrites) onChange();
        },
        error(error: FirestoreError): void {
          listenerError = error;
          onChange();
        },
      };
      unsubscribeFunctions.push(
        onSnapshot(query(tripCollection, orderBy('syncedAt', 'desc'), limit(1)), observer),
        onSnapshot(settingsReference, observer),
        onAuthStateChanged(auth, () => onChange()),
      );
    },

    close() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      return terminate(firestore);
    },
  };
}
