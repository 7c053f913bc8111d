import { TimeoutError } from 'es-toolkit';

import { generateTrips } from '@/dev/generateTrips';
import { CloudError } from '@/lib/sync/cloudError';
import {
  authenticateWithConsent,
  createCredentials,
  launchDevice,
  signInDevice,
} from '@/tests/support/sync/device';
import { createFakeClient } from '@/tests/support/sync/fakeCloud';
import { createFakeServer } from '@/tests/support/sync/fakeServer';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import { NOW, TODAY } from '@/tests/support/trips';

const trips = generateTrips(700, { today: TODAY });
const credentials = createCredentials();
let server, uid;

function rejectWithTimeout() {
  return Promise.reject(new CloudError('offline', new TimeoutError()));
}

async function launchDeviceAfterUpload() {
  await signInDevice(await launchDevice(createFakeClient(server), { trips }), credentials);
  await jest.runAllTimersAsync();
  return launchDevice(createFakeClient(server));
}

async function signInAndWait(device, durationMs) {
  await authenticateWithConsent(device.stores, credentials);
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  server = createFakeServer();
  ({ uid } = server.createUser(credentials));
});

it('completes an upload when every batch of over 50 trips times out', async () => {
  const device = await launchDevice(createFakeClient(server), { trips });
  interceptRequests(device.client.cloud, 'writeTrips').mockImplementation((sendRequest, writes) =>
    writes.length > 50 ? rejectWithTimeout() : sendRequest(),
  );

  await signInAndWait(device, 6000);

  expect(server.getDatabase(uid).trips.size).toBe(700);
});

it('completes a download when every page of over 125 trips times out', async () => {
  const device = await launchDeviceAfterUpload();
  interceptRequests(device.client.cloud, 'fetchChangedTrips').mockImplementation(
    (sendRequest, { pageSize }) => (pageSize > 125 ? rejectWithTimeout() : sendRequest()),
  );

  await signInAndWait(device, 6000);

  expect(device.listTrips()).toHaveLength(700);
});

describe('a pull that is interrupted after its first page', () => {
  let device, fetchChangedTrips;

  beforeEach(async () => {
    device = await launchDeviceAfterUpload();
    fetchChangedTrips = interceptRequests(device.client.cloud, 'fetchChangedTrips')
      .mockImplementationOnce((sendRequest) => sendRequest())
      .mockRejectedValueOnce(new CloudError('offline'));
    await signInAndWait(device, 0);
  });

  it('does not advance the cursor', () => {
    expect(device.getSession().cursor).toBe(0);
  });

  it('fetches only the remaining trips after a restart', async () => {
    await device.restartApp();
    await jest.advanceTimersByTimeAsync(0);

    expect((await fetchChangedTrips.mock.results[2].value).documents).toHaveLength(200);
  });
});
