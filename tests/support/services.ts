import { createInMemoryStorage } from '@/dev/inMemoryStorage';

function createFakeLifecycle() {
  const listeners = new Set();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterForeground: () => listeners.forEach((listener) => listener()),
  };
}

/** Returns a fake for every service. None of them imports React Native. */
export function createTestServices(overrides = {}) {
  return {
    lifecycle: createFakeLifecycle(),
    storage: createInMemoryStorage(),
    ...overrides,
  };
}
