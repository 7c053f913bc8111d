import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

import { WidgetTripRow } from './WidgetTripRow';

export function WidgetsSection(): ReactNode {
  return (
    <RowGroup title="Widgets">
      <ListRow
        icon="grid-outline"
        title="Widgets"
        description="See how they look and add one"
        onPress={() => router.navigate('/widgets')}
      />
      <WidgetTripRow />
    </RowGroup>
  );
}
