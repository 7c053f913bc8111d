import { CloudError } from '@/lib/sync/cloudError';

const MAX_FUTURE_TIMESTAMP_MS = 300_000;

function isNextVersion({ formatVersion, baseUpdatedAt, updatedAt }, storedDocument) {
  if (formatVersion !== 2 || updatedAt > Date.now() + MAX_FUTURE_TIMESTAMP_MS) return false;
  if (!storedDocument) return true;
  return baseUpdatedAt === storedDocument.fields.updatedAt && updatedAt > baseUpdatedAt;
}

/** The documents of one account, under the version rules of firestore.rules. */
function createDatabase() {
  const database = {
    trips: new Map(),
    settings: new Map(),
    hasDeletionMarker: false,
    listeners: new Set(),
    /** Bypasses the rules. */
    storeDocuments(collectionName, documents) {
      const syncedAt = {
        seconds: Math.floor(Date.now() / 1000),
        nanoseconds: (Date.now() % 1000) * 1e6,
      };
      for (const { id, fields } of documents)
        database[collectionName].set(id, { id, fields, syncedAt });
      notifyListeners();
    },
    writeDocuments(collectionName, documents) {
      const isAllowed = documents.every(({ id, fields }) =>
        isNextVersion(fields, database[collectionName].get(id)),
      );
      if (!isAllowed || database.hasDeletionMarker) throw new CloudError('permissionDenied');
      database.storeDocuments(collectionName, documents);
    },
    setHasDeletionMarker(hasDeletionMarker) {
      database.hasDeletionMarker = hasDeletionMarker;
      notifyListeners();
    },
  };

  function notifyListeners() {
    database.listeners.forEach((listener) => listener());
  }

  return database;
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
