export type Unsubscribe = () => void;

export function combineUnsubscribes(unsubscribeFunctions: readonly Unsubscribe[]): Unsubscribe {
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface NetworkMonitor {
  checkIsOnline(): Promise<boolean>;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
