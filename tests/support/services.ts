import { createInMemoryStorage } from '@/dev/inMemoryStorage';

import { createFakeFileService } from './fakeFileService';
import { createFakeKeyboard } from './fakeKeyboard';
import { createFakeWidgetPublisher } from './fakeWidgetPublisher';
import { StubMapCanvas } from './StubMapCanvas';
import { createFakeClient } from './sync/fakeCloud';

function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
  };
}

function createFakeLifecycle() {
  const { addListener, emitEvent } = createEmitter();
  return { subscribeToForeground: addListener, enterForeground: emitEvent };
}

function createFakeNetworkMonitor() {
  const { addListener, emitEvent } = createEmitter();
  let isOnline = true;
  return {
    checkIsOnline: async () => isOnline,
    subscribeToConnectivity: addListener,
    setIsOnline(value) {
      isOnline = value;
      emitEvent(value);
    },
  };
}

/** Returns a fake for every service. None of them imports React Native. */
export function createTestServices(overrides = {}) {
  return {
    appearance: { setTheme: jest.fn(), setBackgroundColor: jest.fn() },
    files: createFakeFileService(),
    keyboard: createFakeKeyboard(),
    lifecycle: createFakeLifecycle(),
    loadCloud: createFakeClient().loadCloud,
    logger: { logError: jest.fn() },
    MapCanvas: StubMapCanvas,
    network: createFakeNetworkMonitor(),
    publisherLinks: {},
    storage: createInMemoryStorage(),
    widgetPublisher: createFakeWidgetPublisher(),
    ...overrides,
  };
}
