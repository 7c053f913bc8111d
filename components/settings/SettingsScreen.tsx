import type { ReactNode } from 'react';

import { AccountSection } from '@/components/account/AccountSection';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { WidgetsSection } from '@/components/widgets/WidgetsSection';

import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { KeyboardSection } from './KeyboardSection';
import { TripsSection } from './TripsSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <AppearanceSection />
        <TripsSection />
        <WidgetsSection />
        <AccountSection />
        <DataSection />
        <KeyboardSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
