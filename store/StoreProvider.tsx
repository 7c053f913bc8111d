import { createContext, use, useState, type ReactNode } from 'react';

import type { AppServices } from '@/lib/services';

import { createAppStores, type AppStores } from './appStores';

interface StoreContextValue {
  services: AppServices;
  stores: AppStores;
}

const StoreContext = createContext<StoreContextValue | null>(null);

interface StoreProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function StoreProvider({ services, children }: StoreProviderProps): ReactNode {
  const [value] = useState(() => ({ services, stores: createAppStores(services) }));
  return <StoreContext value={value}>{children}</StoreContext>;
}

function useStoreContext(): StoreContextValue {
  const value = use(StoreContext);
  if (!value) throw new Error('StoreContext is null: render this component inside StoreProvider');
  return value;
}

export function useServices(): AppServices {
  return useStoreContext().services;
}

export function useStores(): AppStores {
  return useStoreContext().stores;
}
