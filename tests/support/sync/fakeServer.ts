import { CloudError } from '@/lib/sync/cloudError';

const MAX_FUTURE_TIMESTAMP_MS = 300_000;

/** The documents of one account, under the ordering rules of firestore.rules. */
function createDatabase() {
  const collections = { trips: new Map(), settings: new Map() };
  const listeners = new Set();

  function writeDocuments(collectionName, documents) {
    const collection = collections[collectionName];
    const syncedAt = Date.now();
    const isAllowed = documents.every(
      ({ id, fields }) =>
        fields.updatedAt > (collection.get(id)?.fields.updatedAt ?? -1) &&
        fields.updatedAt <= syncedAt + MAX_FUTURE_TIMESTAMP_MS,
    );
    if (!isAllowed) throw new CloudError('permissionDenied');
    for (const document of documents) collection.set(document.id, { ...document, syncedAt });
    listeners.forEach((listener) => listener());
  }

  return { ...collections, listeners, writeDocuments };
}

/** The in-memory state that several fake clouds share. */
export function createFakeServer() {
  const usersByEmail = new Map();
  const databasesByUid = new Map();
  return {
    createUser({ email, password }) {
      if (usersByEmail.has(email)) throw new CloudError('emailInUse');
      const uid = `user-${databasesByUid.size + 1}`;
      usersByEmail.set(email, { uid, password });
      databasesByUid.set(uid, createDatabase());
      return { uid, email };
    },
    verifyCredentials({ email, password }) {
      const user = usersByEmail.get(email);
      if (user?.password !== password) throw new CloudError('invalidCredential');
      return { uid: user.uid, email };
    },
    deleteUser: ({ email }) => usersByEmail.delete(email),
    hasUser: ({ uid, email }) => usersByEmail.get(email)?.uid === uid,
    getDatabase: (uid) => databasesByUid.get(uid),
  };
}
