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
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';

import type { Unsubscribe } from '@/lib/platformEvents';
import { CloudError } from '@/lib/sync/cloudError';
import type { CloudConnection, DocumentWrite, RemoteDocument } from '@/lib/sync/cloudService';
import { SETTINGS_DOCUMENT_ID } from '@/lib/sync/serverDocuments';

import { getSignedInUser } from './authentication';
import { runRequest } from './request';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IDS_PER_QUERY = 30;

function toRemoteDocument(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const { syncedAt, ...fields } = snapshot.data();
  const { seconds, nanoseconds } = syncedAt instanceof Timestamp ? syncedAt : new Timestamp(0, 0);
  return { id: snapshot.id, fields, syncedAt: { seconds, nanoseconds } };
}

/** Takes ownership of `firestore`: closing the connection terminates it. */
export function createFirestoreConnection(
  firestore: Firestore,
  auth: Auth,
  uid: string,
): CloudConnection {
  const tripCollection = collection(firestore, 'users', uid, 'trips');
  const settingsReference = doc(firestore, 'users', uid, 'settings', SETTINGS_DOCUMENT_ID);
  const markerReference = doc(firestore, 'users', uid, 'account', 'deletion');
  const unsubscribeFunctions: Unsubscribe[] = [];
  let listenerError: FirestoreError | null = null;

  /** A failed listener never fires again, so it fails the connection, which the caller replaces. */
  function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    return runRequest(() => (listenerError ? Promise.reject(listenerError) : request()));
  }

  async function queryTrips(...constraints: QueryConstraint[]): Promise<QueryDocumentSnapshot[]> {
    return (await sendRequest(() => getDocsFromServer(query(tripCollection, ...constraints)))).docs;
  }

  function writeDocuments(
    parent: CollectionReference,
    writes: readonly DocumentWrite[],
  ): Promise<void> {
    return sendRequest(() => {
      const batch = writeBatch(firestore);
      for (const { id, fields } of writes) {
        const data = { ...fields, syncedAt: serverTimestamp() };
        // A merged tombstone would keep the trip's text. `merge: true` would keep removed map entries.
        const isTombstone = typeof fields.deletedAt === 'number';
        batch.set(doc(parent, id), data, isTombstone ? {} : { mergeFields: Object.keys(data) });
      }
      return batch.commit();
    });
  }

  /** Updating a missing marker fails the batch, so nothing is deleted after a cancellation. */
  function deleteDocuments(references: readonly DocumentReference[]): Promise<void> {
    return sendRequest(() => {
      const batch = writeBatch(firestore);
      batch.update(markerReference, { requestedAt: serverTimestamp() });
      for (const reference of references) batch.delete(reference);
      return batch.commit().catch((error: FirestoreError) => {
        throw error.code === 'not-found' ? new CloudError('deletionCancelled', error) : error;
      });
    });
  }

  return {
    fetchServerTime: (forceRefresh) =>
      runRequest(async () => {
        const user = await getSignedInUser(auth, uid);
        return Date.parse((await user.getIdTokenResult(forceRefresh)).issuedAtTime);
      }),

    async fetchChangedTrips({ cursor, lastPosition, pageSize }) {
      const start = lastPosition
        ? startAfter(
            new Timestamp(lastPosition.syncedAt.seconds, lastPosition.syncedAt.nanoseconds),
            lastPosition.id,
          )
        : startAfter(Timestamp.fromMillis(cursor));
      const snapshots = await queryTrips(
        orderBy('syncedAt'),
        orderBy(documentId()),
        start,
        limit(pageSize),
      );
      return {
        documents: snapshots.map(toRemoteDocument),
        isLastPage: snapshots.length < pageSize,
      };
    },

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

    writeTrips: (writes) => writeDocuments(tripCollection, writes),

    writeSettings: (write) => writeDocuments(settingsReference.parent, [write]),

    checkHasDeletionMarker: async () =>
      (await sendRequest(() => getDocFromServer(markerReference))).exists(),

    writeDeletionMarker: () =>
      sendRequest(() => setDoc(markerReference, { requestedAt: serverTimestamp() })),

    removeDeletionMarker: () => sendRequest(() => deleteDoc(markerReference)),

    async deleteAllDocuments(pageSize) {
      let snapshots = await queryTrips(limit(pageSize));
      while (snapshots.length > 0) {
        await deleteDocuments(snapshots.map(({ ref }) => ref));
        snapshots = await queryTrips(limit(pageSize));
      }
      await deleteDocuments([settingsReference]);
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
        // The SDK would answer `getDocFromServer` from a listener on that document, which can lag.
        onSnapshot(settingsReference.parent, observer),
        onSnapshot(markerReference.parent, observer),
        onAuthStateChanged(auth, () => onChange()),
      );
    },

    close() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      return terminate(firestore);
    },
  };
}
