import { NOW } from '../trips';
import { launchDevice, registerDevice, signInDevice } from './device';
import { createFakeClient } from './fakeCloud';
import { createFakeServer } from './fakeServer';

/** Starts fake timers, and returns two devices of one account, past their follow-up cycles. */
export async function launchFakePair(phoneOptions) {
  jest.useFakeTimers({ now: new Date(NOW) });
  const server = createFakeServer();
  const phone = await launchDevice(createFakeClient(server), phoneOptions);
  const tablet = await launchDevice(createFakeClient(server));
  const credentials = await registerDevice(phone);
  await signInDevice(tablet, credentials);
  await jest.runAllTimersAsync();
  return { phone, tablet, credentials };
}
