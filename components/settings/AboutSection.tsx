import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

export function AboutSection(): ReactNode {
  return (
    <RowGroup title="About">
      <StaticRow
        icon="information-circle-outline"
        title="Version"
        description={Constants.expoConfig?.version}
      />
      <ListRow
        icon="heart-outline"
        title="Credits"
        description="Places, maps, font and icons"
        onPress={() => router.navigate('/credits')}
      />
    </RowGroup>
  );
}
