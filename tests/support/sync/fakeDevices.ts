import { NOW } from '../trips';
import { launchDevice } from './device';
import { createFakeClient } from './fakeCloud';
import { createFakeServer } from './fakeServer';

/** Gives each test fake timers and a new server. Returns a function that launches a device on it. */
export function setUpFakeDevices() {
  let server;
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(NOW) });
    server = createFakeServer();
  });
  afterEach(() => jest.clearAllTimers());
  return async (options) =>
    Object.assign(await launchDevice(createFakeClient(server), options), { server });
}

/** Routes `methodName` of every later connection of `cloud` through `intercept(send, ...args)`. */
export function interceptRequests(cloud, methodName, intercept) {
  const { openConnection } = cloud;
  cloud.openConnection = (account) => {
    const connection = openConnection(account);
    return {
      ...connection,
      [methodName]: (...args) => intercept(() => connection[methodName](...args), ...args),
    };
  };
}
