import { useState } from 'react';

import type { ProgressListener } from '@/lib/batches';
import { formatNumber } from '@/lib/text/formatCount';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

export interface Progress {
  completedCount: number;
  totalCount: number;
}

interface ProgressAction<Arguments extends unknown[]> extends AsyncAction<Arguments> {
  /** Null until the current run reports progress. */
  progress: Progress | null;
}

export function formatProgress({ completedCount, totalCount }: Progress): string {
  return `${formatNumber(completedCount)} of ${formatNumber(totalCount)}`;
}

/** A `useAsyncAction` that also tracks the progress that `action` reports. */
export function useProgressAction<Arguments extends unknown[]>(
  action: (onProgress: ProgressListener, ...actionArguments: Arguments) => Promise<void>,
): ProgressAction<Arguments> {
  const [progress, setProgress] = useState<Progress | null>(null);
  const asyncAction = useAsyncAction((...actionArguments: Arguments) => {
    setProgress(null);
    return action(
      (completedCount, totalCount) => setProgress({ completedCount, totalCount }),
      ...actionArguments,
    );
  });
  return { ...asyncAction, progress };
}
