import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSettings } from '@/store/hooks';

export function StayLimitsLink(): ReactNode {
  const hasLimits = Object.keys(useSettings().stayLimits).length > 0;
  return (
    <RowGroup>
      <ListRow
        icon="hourglass-outline"
        title="Stay limits"
        description={hasLimits ? 'Add another limit' : 'Count days for a visa or for tax'}
        onPress={() => router.navigate('/stay-limits')}
      />
    </RowGroup>
  );
}
