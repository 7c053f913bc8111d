import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { STAY_LIMIT_BOUNDS } from '@/lib/settings/stayLimit';
import { getRemainingCapacity } from '@/lib/stayLimits/limitEdits';
import { formatCount } from '@/lib/text/formatCount';
import { useSettings } from '@/store/hooks';

/** A merge or a restore can exceed the number of limits that the server accepts. */
export function ExcessLimitsBanner(): ReactNode {
  const excessCount = -getRemainingCapacity(useSettings());
  if (excessCount <= 0) return null;
  return (
    <Banner
      message={`Your settings can’t sync with more than ${STAY_LIMIT_BOUNDS.limitCount} stay limits. Delete ${formatCount(excessCount, 'limit')} under Insights.`}
    />
  );
}
