import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';

import { EMULATOR_CONFIG } from '@/dev/emulatorConfig';
import { getTripKey } from '@/lib/storage/tripStorage';
import { SIGNED_OUT_SESSION } from '@/lib/sync/sessionDocument';
import {
  createCredentials,
  registerDevice,
  signInDevice,
  syncDevices,
} from '@/tests/support/sync/device';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import { createTestTrip } from '@/tests/support/trips';

import { launchEmulatorDevice, readServerDocuments } from './support/emulator';

// A spy on the real function exposes its promise after the adapter has stopped waiting for it.
jest.mock('firebase/auth', () => {
  const authModule = jest.requireActual('firebase/auth');
  return {
    ...authModule,
    signInWithEmailAndPassword: jest.fn(authModule.signInWithEmailAndPassword),
  };
});

const trip = createTestTrip({ title: 'Kyoto', notes: 'Door code 4711' });
let phone, actions, account, credentials;

beforeEach(async () => {
  phone = await launchEmulatorDevice({ trips: [trip] });
  credentials = await registerDevice(phone);
  actions = phone.stores.accountActions;
  account = phone.getSession().account;
});

describe('signing in', () => {
  it('adds the trips with no owner to the account', async () => {
    const expected = [{ ...trip, ownerId: account.uid }];

    expect(phone.listTrips()).toEqual(expected);
    expect(await readServerDocuments(account.uid)).toMatchObject(expected);
  });

  it.each([500, 503])('reports HTTP status %i as a server error', async (status) => {
    const { client, stores } = await launchEmulatorDevice();
    client.authProxy.respondWithError(status);

    await expect(stores.accountActions.signIn(credentials)).rejects.toThrow('serverError');
  });

  it('stays signed out when the response arrives after the 15 s timeout', async () => {
    const { client, stores } = await launchEmulatorDevice();
    client.authProxy.setMode('paused');
    await expect(stores.accountActions.signIn(credentials)).rejects.toMatchObject({
      code: 'offline',
    });

    client.authProxy.setMode('open');

    const lateResponse = signInWithEmailAndPassword.mock.results.at(-1).value;
    await expect(lateResponse).rejects.toMatchObject({ code: 'auth/login-blocked' });
    expect(getAuth(client.app).currentUser).toBeNull();
  });
});

it('sends a password reset email', async () => {
  const { emulators, options } = EMULATOR_CONFIG;

  await actions.sendPasswordReset(account.email);

  const response = await fetch(
    `http://${emulators.host}:${emulators.authPort}/emulator/v1/projects/${options.projectId}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: account.email, requestType: 'PASSWORD_RESET' }),
  );
});

describe('signing out', () => {
  it('clears the SDK user, the session and its cursor, even offline', async () => {
    phone.client.setIsConnected(false);

    await phone.signOut('keepTrips');

    expect(getAuth(phone.client.app).currentUser).toBeNull();
    expect(phone.getSession()).toEqual(SIGNED_OUT_SESSION);
  });

  it('can keep the trips, with their ownerId', async () => {
    await phone.signOut('keepTrips');

    expect(phone.listTrips()).toMatchObject([{ id: trip.id, ownerId: account.uid }]);
  });

  it('can remove the trips from the phone only', async () => {
    await phone.signOut('removeTrips');
    expect(phone.stores.tripStore.getRecords().size).toBe(0);

    await signInDevice(phone, credentials);

    expect(phone.listTitles()).toEqual(['Kyoto']);
  });

  it('syncs an edit to a kept trip when its account returns', async () => {
    await phone.signOut('keepTrips');
    await phone.saveTrip(trip, { title: 'Edited while signed out' });

    await signInDevice(phone, credentials);

    expect(await readServerDocuments(account.uid)).toMatchObject([
      { title: 'Edited while signed out' },
    ]);
  });

  it('ignores a pull that completes afterwards', async () => {
    const tablet = await launchEmulatorDevice();
    const fetchChangedTrips = interceptRequests(tablet.client.cloud, 'fetchChangedTrips');
    fetchChangedTrips.mockImplementation(async (sendRequest) => {
      const page = await sendRequest();
      await tablet.signOut('removeTrips');
      return page;
    });

    await tablet.stores.accountActions.signIn(credentials);
    await tablet.stores.syncStore.syncNow();

    expect([tablet.listTrips(), tablet.getSession()]).toEqual([[], SIGNED_OUT_SESSION]);
  });
});

describe('another account signing in over kept data', () => {
  let request;

  beforeEach(async () => {
    await phone.signOut('keepTrips');
    await phone.saveTrip(createTestTrip({ title: 'Added while signed out' }));
    await phone.updateSettings({ visitedCountries: { GR: null } });
    request = await actions.createAccount(createCredentials());
  });

  it('waits for consent', () => {
    expect(phone.getSession().account).toBeNull();
  });

  it.each(['trips', 'settings'])('uploads no %s on consent', async (collectionName) => {
    await actions.confirmSignIn(request);
    await syncDevices(phone);

    expect(await readServerDocuments(request.account.uid, collectionName)).toEqual([]);
  });

  it('keeps the trips on cancellation', async () => {
    await actions.cancelSignIn();

    expect(phone.listTitles()).toEqual(['Added while signed out', 'Kyoto']);
  });

  it('signs the SDK out on cancellation', async () => {
    await actions.cancelSignIn();

    expect(getAuth(phone.client.app).currentUser).toBeNull();
  });
});

it('asks before removing visited countries that were kept without any trip', async () => {
  await phone.updateSettings({ visitedCountries: { GR: null } });
  await phone.deleteTrip(trip);
  await syncDevices(phone);
  await phone.signOut('keepTrips');

  expect(await actions.createAccount(createCredentials())).toMatchObject({ hasOtherOwner: true });
});

describe('after signing out and removing the trips', () => {
  beforeEach(async () => {
    phone.services.storage.values.set(getTripKey('corrupt'), '{');
    await phone.restartApp();
    phone.stores.tripListStore.setQuery('honeymoon');
    await phone.stores.backupStore.recordBackup(await phone.stores.backupStore.shareBackup());
    await phone.signOut('removeTrips');
  });

  it('storage holds only the onboarding flag and the empty session', () => {
    expect([...phone.services.storage.values.keys()].sort()).toEqual([
      'daybound:onboarding',
      'daybound:session',
    ]);
  });

  it('the search text is gone', () => {
    expect(phone.stores.tripListStore.getState().query).toBe('');
  });

  it('the last backup is gone', () => {
    expect(phone.stores.backupStore.getState().lastBackupAt).toBeNull();
  });
});
