import type { KeyValueStorage } from './storage/keyValueStorage';

export type Unsubscribe = () => void;

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface NetworkMonitor {
  checkIsOnline(): Promise<boolean>;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** The platform capabilities that an entry point supplies to the app. */
export interface AppServices {
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  storage: KeyValueStorage;
}
