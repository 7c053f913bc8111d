import { useState } from 'react';

import { useServices } from '@/store/StoreProvider';

export interface AsyncAction<Arguments extends unknown[]> {
  runAction: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
  /** The rejection of the latest run, or null. */
  error: Error | null;
}

/** Tracks a fallible `action`, so that a component can show its progress and its failure. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
): AsyncAction<Arguments> {
  const { logger } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    setIsRunning(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (cause) {
      logger.logError('runAction', cause);
      setError(cause instanceof Error ? cause : new Error('action rejected', { cause }));
    }
    setIsRunning(false);
  }

  return { runAction, isRunning, error };
}
