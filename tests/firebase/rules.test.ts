import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { DEFAULT_SETTINGS, settingsSchema } from '@/lib/settings/settings';
import { STAY_LIMIT_BOUNDS } from '@/lib/settings/stayLimit';
import { MAX_BATCH_SIZE } from '@/lib/sync/requestSize';
import { TRIP_LIMITS } from '@/lib/trips/trip';
import { createTestTrip } from '@/tests/support/trips';

import { getTestEnvironment } from './support/emulator';

const TRIP = createTestTrip({ ownerId: 'alice', updatedAt: 1000 });
const TRIP_PATH = `users/alice/trips/${TRIP.id}`;
const SETTINGS = { ...DEFAULT_SETTINGS, updatedAt: 1000 };
const SETTINGS_PATH = 'users/alice/settings/main';
const MARKER_PATH = 'users/alice/account/deletion';
const OTHER_CLIENT_NAMES = ['another user', 'a signed-out client'];
const TOMBSTONE = { updatedAt: 1000, deletedAt: 1000 };
const STOP = { countryCode: 'JP', location: 'Nara', lat: 1, lng: 2, arrivalDate: TRIP.startDate };
const LIMIT = {
  name: 'Schengen',
  countries: { FR: null, HR: '2023-01-01' },
  maxDayCount: 90,
  window: { type: 'rolling', dayCount: 180 },
  excludedTripIds: [TRIP.id],
};
const ROLE = { role: 'admin' };
const DOCUMENTS = [
  ['trip', TRIP_PATH, TRIP],
  ['tombstone', TRIP_PATH, TOMBSTONE],
  ['settings document', SETTINGS_PATH, SETTINGS],
];

let clients;

function addVersionFields(fields) {
  return { formatVersion: 2, baseUpdatedAt: 1000, syncedAt: serverTimestamp(), ...fields };
}

function writeDocument(path, fields, client = clients.owner) {
  return setDoc(doc(client, path), addVersionFields(fields));
}

function writeMarker(client = clients.owner, fields = {}) {
  return setDoc(doc(client, MARKER_PATH), { requestedAt: serverTimestamp(), ...fields });
}

/** Returns a text one UTF-16 unit longer than the rules allow for `lengthLimit` code points. */
function createOversizedText(lengthLimit) {
  return 'x'.repeat(2 * lengthLimit + 1);
}

beforeAll(() => {
  const environment = getTestEnvironment();
  clients = {
    owner: environment.authenticatedContext('alice').firestore(),
    'another user': environment.authenticatedContext('bob').firestore(),
    'a signed-out client': environment.unauthenticatedContext().firestore(),
  };
});

beforeEach(() =>
  Promise.all(
    [TRIP_PATH, SETTINGS_PATH, MARKER_PATH].map((path) => deleteDoc(doc(clients.owner, path))),
  ),
);

describe.each(DOCUMENTS)('a %s', (_, path, fields) => {
  describe.each([
    ['create', (client) => writeDocument(path, fields, client)],
    ['get', (client) => getDoc(doc(client, path))],
    [
      'update',
      (client) => updateDoc(doc(client, path), { updatedAt: 2000, syncedAt: serverTimestamp() }),
    ],
    ['delete', (client) => deleteDoc(doc(client, path))],
  ])('%s', (operation, sendRequest) => {
    beforeEach(async () => {
      if (operation !== 'create') await writeDocument(path, fields);
    });

    it('is allowed for the owner', () => assertSucceeds(sendRequest(clients.owner)));

    it.each(OTHER_CLIENT_NAMES)('is denied for %s', (clientName) =>
      assertFails(sendRequest(clients[clientName])),
    );
  });

  it.each([
    ['a role', { role: 'admin' }],
    ['a paid feature', { isPremium: true }],
    ['a client-chosen syncedAt', { syncedAt: Timestamp.fromMillis(1000) }],
    ['a fractional updatedAt', { updatedAt: 1000.5 }],
  ])('is denied with %s', (_, changes) =>
    assertFails(writeDocument(path, { ...fields, ...changes })),
  );

  describe.each(['owner', ...OTHER_CLIENT_NAMES])('written by %s', (clientName) => {
    const writeNextVersion = (changes) =>
      writeDocument(path, { ...fields, updatedAt: 2000, ...changes }, clients[clientName]);

    it.each([1, 3])('is denied with formatVersion %i', (formatVersion) =>
      assertFails(writeNextVersion({ formatVersion })),
    );

    it('is denied without a version, as Daybound 1.0 writes it', () =>
      assertFails(
        setDoc(doc(clients[clientName], path), { ...fields, syncedAt: serverTimestamp() }),
      ));

    it.each([0, 999, 1001])('is denied with baseUpdatedAt %i over 1000', async (baseUpdatedAt) => {
      await writeDocument(path, fields);

      await assertFails(writeNextVersion({ baseUpdatedAt }));
    });

    it('is denied while the deletion marker exists', async () => {
      await writeMarker();

      await assertFails(writeNextVersion({}));
    });
  });

  it('can be deleted while the deletion marker exists', async () => {
    await writeDocument(path, fields);
    await writeMarker();

    await assertSucceeds(deleteDoc(doc(clients.owner, path)));
  });

  it('is denied a role in an update', async () => {
    await writeDocument(path, fields);

    await assertFails(writeDocument(path, { ...fields, updatedAt: 2000, role: 'admin' }));
  });

  it.each([999, 1000])('is denied a stale write of updatedAt %i over 1000', async (updatedAt) => {
    await writeDocument(path, fields);

    await assertFails(writeDocument(path, { ...fields, updatedAt }));
  });

  it('is allowed 4 minutes ahead of the server', () =>
    assertSucceeds(writeDocument(path, { ...fields, updatedAt: Date.now() + 240_000 })));

  it('is denied 6 minutes ahead of the server', () =>
    assertFails(writeDocument(path, { ...fields, updatedAt: Date.now() + 360_000 })));
});

describe('the deletion marker', () => {
  describe.each([
    ['write', writeMarker],
    ['get', (client) => getDoc(doc(client, MARKER_PATH))],
    ['delete', (client) => deleteDoc(doc(client, MARKER_PATH))],
  ])('%s', (_, sendRequest) => {
    it('is allowed for the owner', () => assertSucceeds(sendRequest(clients.owner)));

    it.each(OTHER_CLIENT_NAMES)('is denied for %s', (clientName) =>
      assertFails(sendRequest(clients[clientName])),
    );
  });

  it.each([
    ['a role', { role: 'admin' }],
    ['a client-chosen requestedAt', { requestedAt: Timestamp.fromMillis(1000) }],
  ])('is denied with %s', (_, fields) => assertFails(writeMarker(clients.owner, fields)));
});

describe.each(['trips', 'settings', 'account'])('listing %s', (collectionName) => {
  const listDocuments = (client) => getDocs(collection(client, 'users/alice', collectionName));

  it('is allowed for the owner', () => assertSucceeds(listDocuments(clients.owner)));

  it.each(OTHER_CLIENT_NAMES)('is denied for %s', (clientName) =>
    assertFails(listDocuments(clients[clientName])),
  );

  it('is denied across accounts', () =>
    assertFails(getDocs(collectionGroup(clients.owner, collectionName))));
});

describe('trip fields', () => {
  it.each([
    ['a forged ownerId', { ownerId: 'bob' }],
    ['an id that differs from the path', { id: randomUUID() }],
    ['an empty title', { title: '' }],
    ['an oversized title', { title: createOversizedText(TRIP_LIMITS.titleLength) }],
    ['an oversized location', { location: createOversizedText(TRIP_LIMITS.locationLength) }],
    ['oversized notes', { notes: createOversizedText(TRIP_LIMITS.notesLength) }],
    ['an oversized emoji', { emoji: createOversizedText(16) }],
    ['too many highlights', { highlights: Array(TRIP_LIMITS.highlightCount + 1).fill('x') }],
    ['a map as a highlight', { highlights: [{ role: 'admin' }] }],
    ['a map as notes', { notes: { role: 'admin' } }],
    ['a three-letter country code', { countryCode: 'JPN' }],
    ['a colour name', { color: 'red' }],
    ['a malformed date', { startDate: '2 April' }],
    ['an end before the start', { endDate: '2000-01-01' }],
    ['a latitude out of range', { lat: 90.5, lng: 0 }],
    ['a longitude out of range', { lat: 0, lng: -181 }],
    ['a latitude without a longitude', { lat: 10 }],
    ['a departure time out of range', { departureTime: '24:00' }],
    ['a map as additionalStops', { additionalStops: { role: 'admin' } }],
    ['too many stops', { additionalStops: Array(TRIP_LIMITS.additionalStopCount + 1).fill({}) }],
    ['an unknown field group', { fieldUpdatedAt: { role: 1 } }],
    ['a map as a group timestamp', { fieldUpdatedAt: { notes: ROLE } }],
    ['text as createdAt', { createdAt: 'today' }],
    ['a deletion that keeps the content', { deletedAt: 1000 }],
  ])('deny %s', (_, changes) => assertFails(writeDocument(TRIP_PATH, { ...TRIP, ...changes })));

  it('deny a missing field', () => assertFails(writeDocument(TRIP_PATH, omit(TRIP, ['notes']))));

  it.each([
    ['a role', ROLE],
    ['a map as a location', { location: ROLE }],
  ])('deny %s in the stop at every index', async (_, changes) => {
    for (let index = 0; index < TRIP_LIMITS.additionalStopCount; index += 1) {
      const additionalStops = [...Array(index).fill(STOP), { ...STOP, ...changes }];
      await assertFails(writeDocument(TRIP_PATH, { ...TRIP, additionalStops }));
    }
  });

  it('deny an oversized highlight at every index', async () => {
    const oversizedText = createOversizedText(TRIP_LIMITS.highlightLength);
    for (let index = 0; index < TRIP_LIMITS.highlightCount; index += 1) {
      const highlights = [...Array(index).fill('x'), oversizedText];
      await assertFails(writeDocument(TRIP_PATH, { ...TRIP, highlights }));
    }
  });
});

it('allows a full batch of trips that each have the most stops', async () => {
  const additionalStops = Array(TRIP_LIMITS.additionalStopCount).fill(STOP);
  const client = getTestEnvironment().authenticatedContext('carol').firestore();
  const batch = writeBatch(client);
  for (let index = 0; index < MAX_BATCH_SIZE; index += 1) {
    const trip = { ...TRIP, id: randomUUID(), ownerId: 'carol', additionalStops };
    batch.set(doc(client, `users/carol/trips/${trip.id}`), addVersionFields(trip));
  }

  await assertSucceeds(batch.commit());
});

describe('settings fields', () => {
  const choices = ['theme', 'sort', 'weekStart', 'hemisphere'].flatMap((field) =>
    settingsSchema.shape[field].options.map((value) => [field, value]),
  );

  it.each([...choices, ['widgetTripId', TRIP.id]])('allow %s %s', (field, value) =>
    assertSucceeds(writeDocument(SETTINGS_PATH, { ...SETTINGS, [field]: value })),
  );

  it.each(['theme', 'sort', 'weekStart', 'hemisphere', 'widgetTripId'])(
    'deny an unknown %s',
    (field) => assertFails(writeDocument(SETTINGS_PATH, { ...SETTINGS, [field]: 'premium' })),
  );

  it.each([
    ['a role as a visited country', { visitedCountries: { role: 1 } }],
    ['a map as the year of a visit', { visitedCountries: { GR: ROLE } }],
    ['an unknown field group', { fieldUpdatedAt: { role: 1 } }],
    ['a map as a group timestamp', { fieldUpdatedAt: { theme: ROLE } }],
    ['a role as a stay limit', { stayLimits: ROLE }],
    ['a list as stayLimits', { stayLimits: [] }],
    [
      'too many stay limits',
      { stayLimits: { ...Array(STAY_LIMIT_BOUNDS.limitCount + 1).fill(LIMIT) } },
    ],
  ])('deny %s', (_, changes) =>
    assertFails(writeDocument(SETTINGS_PATH, { ...SETTINGS, ...changes })),
  );

  function writeLimits(limits) {
    return writeDocument(SETTINGS_PATH, { ...SETTINGS, stayLimits: { ...limits } });
  }

  it('allow the most stay limits in an update, which evaluates the most expressions', async () => {
    const stayLimits = { ...Array(STAY_LIMIT_BOUNDS.limitCount).fill(LIMIT) };
    await writeDocument(SETTINGS_PATH, SETTINGS);

    await assertSucceeds(
      writeDocument(SETTINGS_PATH, {
        ...SETTINGS,
        stayLimits,
        widgetTripId: TRIP.id,
        updatedAt: 2000,
      }),
    );
  });

  it.each([
    ['name', ROLE],
    ['countries', ROLE],
    ['countries', { FR: ROLE }],
    ['maxDayCount', ROLE],
    ['window', ROLE],
    ['window', { type: ROLE }],
    ['excludedTripIds', [ROLE]],
  ])('deny a stay limit whose %s is %j', (field, value) =>
    assertFails(writeLimits([{ ...LIMIT, [field]: value }])),
  );

  it.each([
    ['a role', ROLE],
    ['a map as a name', { name: ROLE }],
  ])('deny %s in the stay limit at every index', async (_, changes) => {
    for (let index = 0; index < STAY_LIMIT_BOUNDS.limitCount; index += 1) {
      const limits = Array(STAY_LIMIT_BOUNDS.limitCount).fill(LIMIT);
      await assertFails(writeLimits(limits.with(index, { ...LIMIT, ...changes })));
    }
  });
});

describe.each([
  'users/alice',
  'users/alice/settings/other',
  'users/alice/account/role',
  'users/alice/entitlements/premium',
  `${TRIP_PATH}/photos/first`,
  'roles/alice',
])('the unknown path %s', (path) => {
  it('cannot be written', () => assertFails(writeDocument(path, SETTINGS)));

  it('cannot be read', () => assertFails(getDoc(doc(clients.owner, path))));
});
