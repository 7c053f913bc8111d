import type { ReactNode } from 'react';

import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

import { TripsSection } from './TripsSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <TripsSection />
      </ScreenScrollView>
    </Screen>
  );
}
