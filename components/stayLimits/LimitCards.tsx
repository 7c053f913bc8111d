import type { ReactNode } from 'react';

import { listLimits } from '@/lib/stayLimits/limitEdits';
import { useSettings } from '@/store/hooks';

import { ExcessLimitsBanner } from './ExcessLimitsBanner';
import { LimitCard } from './LimitCard';

/** Renders nothing for a user with no limit. */
export function LimitCards(): ReactNode {
  const limits = listLimits(useSettings());
  return (
    <>
      <ExcessLimitsBanner />
      {limits.map(({ id, limit }) => (
        <LimitCard key={id} limitId={id} limit={limit} />
      ))}
    </>
  );
}
