import { useEffect, useState } from 'react';

import { loadAppStores, startBackgroundTasks } from './appStores';
import { useStores } from './StoreProvider';

interface Startup {
  status: 'loading' | 'ready' | 'failed';
  retryLoad: () => void;
}

/** Loads the stores, then runs the background tasks for as long as the caller is mounted. */
export function useStartup(): Startup {
  const stores = useStores();
  const [status, setStatus] = useState<Startup['status']>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    loadAppStores(stores).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status, stores]);

  useEffect(() => {
    if (status === 'ready') return startBackgroundTasks(stores);
  }, [status, stores]);

  return { status, retryLoad: () => setStatus('loading') };
}
