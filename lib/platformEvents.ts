export type Unsubscribe = () => void;

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface NetworkMonitor {
  checkIsOnline(): Promise<boolean>;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
