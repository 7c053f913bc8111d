import { noop } from 'es-toolkit';

import { createCredentials } from '@/tests/support/sync/device';

import { createEmulatorClient, writeServerDocument } from './support/emulator';

it.each([
  ['fetchSettings', 'settings/main'],
  ['checkHasDeletionMarker', 'account/deletion'],
])('%s finds a document that the listener has not received', async (methodName, path) => {
  const { cloud, firestoreProxy } = await createEmulatorClient();
  const account = await cloud.createAccount(createCredentials());
  const connection = cloud.openConnection(account);
  connection.watchChanges(noop);
  await connection[methodName]();

  firestoreProxy.setMode('paused');
  const request = connection[methodName]();
  await writeServerDocument(`users/${account.uid}/${path}`, {});
  firestoreProxy.setMode('open');

  expect(await request).toBeTruthy();
});
