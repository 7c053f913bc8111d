import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';

import { EMULATOR_CONFIG } from '@/dev/emulatorConfig';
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

describe('another account signing in over kept trips', () => {
  let accountSwitch;

  beforeEach(async () => {
    await phone.signOut('keepTrips');
    await phone.saveTrip(trip, { title: 'Unsynced edit' });
    await phone.saveTrip(createTestTrip({ title: 'No owner' }));
    accountSwitch = await actions.createAccount(createCredentials());
  });

  it('waits for consent, with the count of unsynced changes', () => {
    expect(accountSwitch.pendingCount).toBe(1);
    expect(phone.getSession().account).toBeNull();
  });

  it('removes them on consent, and never uploads them', async () => {
    await actions.confirmSwitch(accountSwitch);
    await syncDevices(phone);

    expect(phone.listTitles()).toEqual(['No owner']);
    expect(await readServerDocuments(accountSwitch.account.uid)).toMatchObject([
      { title: 'No owner' },
    ]);
  });

  it('keeps them and stays signed out on cancellation', async () => {
    await actions.cancelSwitch();

    expect(phone.listTitles()).toEqual(['No owner', 'Unsynced edit']);
    expect(getAuth(phone.client.app).currentUser).toBeNull();
  });
});

describe('deleting the account', () => {
  it('deletes nothing when the password is wrong', async () => {
    await expect(actions.deleteAccount(account, 'wrong')).rejects.toMatchObject({
      code: 'invalidCredential',
    });

    expect(await readServerDocuments(account.uid)).toHaveLength(1);
  });

  it('deletes the documents', async () => {
    await phone.stores.settingsStore.updateSettings({ theme: 'dark' });
    await syncDevices(phone);

    await actions.deleteAccount(account, credentials.password);

    expect(await readServerDocuments(account.uid)).toEqual([]);
    expect(await readServerDocuments(account.uid, 'settings')).toEqual([]);
  });

  it('deletes the user', async () => {
    await actions.deleteAccount(account, credentials.password);

    await expect(actions.signIn(credentials)).rejects.toMatchObject({ code: 'invalidCredential' });
  });

  it('keeps the trips on the phone with no owner', async () => {
    await actions.deleteAccount(account, credentials.password);

    expect(phone.listTrips()).toEqual([{ ...trip, ownerId: null }]);
  });

  it('uploads the trips again when deleting the user fails', async () => {
    jest.spyOn(phone.client.cloud, 'deleteUser').mockRejectedValue(new Error('connection lost'));

    await expect(actions.deleteAccount(account, credentials.password)).rejects.toThrow('lost');
    await syncDevices(phone);

    expect(await readServerDocuments(account.uid)).toMatchObject([{ title: 'Kyoto' }]);
  });

  it('expires the session of another device, which uploads nothing more', async () => {
    const tablet = await launchEmulatorDevice();
    await signInDevice(tablet, credentials);
    await actions.deleteAccount(account, credentials.password);

    await tablet.saveTrip(trip, { title: 'Too late' });
    await tablet.stores.syncStore.syncNow();

    expect(tablet.getSyncState()).toMatchObject({ status: 'error', errorCode: 'sessionExpired' });
    expect(await readServerDocuments(account.uid)).toEqual([]);
  });
});
