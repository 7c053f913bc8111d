import type { ReactNode } from 'react';

import { getFailureMessage } from '@/lib/errors/failureMessage';

import { Banner } from './Banner';

interface FailureBannerProps {
  summary?: string;
  error: Error | null;
}

/** Reports the failure of an action. It renders nothing while `error` is null. */
export function FailureBanner({
  summary = 'That change couldn’t be saved.',
  error,
}: FailureBannerProps): ReactNode {
  return error && <Banner message={getFailureMessage(summary, error)} />;
}
