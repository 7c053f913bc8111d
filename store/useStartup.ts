import { useEffect, useState } from 'react';

import { isUpdateRequired, loadAppStores, startBackgroundTasks } from './appStores';
import { useServices, useStores } from './StoreProvider';

interface Startup {
  status: 'loading' | 'ready' | 'failed' | 'updateRequired';
  retryLoad: () => void;
}

/** Loads the stores, then runs the background tasks for as long as the caller is mounted. */
export function useStartup(): Startup {
  const services = useServices();
  const stores = useStores();
  const [status, setStatus] = useState<Startup['status']>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    loadAppStores(stores).then(
      () => setStatus(isUpdateRequired(stores) ? 'updateRequired' : 'ready'),
      (error: unknown) => {
        services.logger.logError('loadAppStores', error);
        setStatus('failed');
      },
    );
  }, [services, status, stores]);

  useEffect(() => {
    if (status === 'ready') return startBackgroundTasks(stores, services);
  }, [services, status, stores]);

  return { status, retryLoad: () => setStatus('loading') };
}
