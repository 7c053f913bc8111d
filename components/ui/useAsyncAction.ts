import { useState } from 'react';

interface AsyncAction<Arguments extends unknown[]> {
  runAction: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
  /** The rejection of the latest run, or null. */
  error: Error | null;
}

/** Tracks a fallible `action`, so that a component can show its progress and its failure. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
): AsyncAction<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    setIsRunning(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (rejection) {
      setError(rejection instanceof Error ? rejection : new Error(String(rejection)));
    }
    setIsRunning(false);
  }

  return { runAction, isRunning, error };
}
