import type { KeyValueStorage } from './storage/keyValueStorage';

export type Unsubscribe = () => void;

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

/** The platform capabilities that an entry point supplies to the app. */
export interface AppServices {
  lifecycle: AppLifecycle;
  storage: KeyValueStorage;
}
