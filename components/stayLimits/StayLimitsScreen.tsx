import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getRemainingCapacity } from '@/lib/stayLimits/limitEdits';
import { CAPACITY_MESSAGE } from '@/lib/stayLimits/limitText';
import { SCHENGEN_LIMIT, type PresetName } from '@/lib/stayLimits/presets';
import { useSettings } from '@/store/hooks';

import { Disclaimer } from './Disclaimer';
import { LimitCards } from './LimitCards';

function openNewLimit(preset: PresetName): void {
  router.navigate({ pathname: '/new-stay-limit', params: { preset } });
}

export function StayLimitsScreen(): ReactNode {
  const settings = useSettings();
  const remainingCapacity = getRemainingCapacity(settings);
  const hasSchengenLimit = Object.values(settings.stayLimits).some(
    ({ name }) => name === SCHENGEN_LIMIT.name,
  );
  return (
    <Screen>
      <ScreenHeader title="Stay limits" hasBackButton />
      <ScreenScrollView>
        <AppText color="secondaryLabel">
          Count your days for a visa or for tax, and know before you book whether a trip goes over.
        </AppText>
        {remainingCapacity === 0 && (
          <Banner tone="info" icon="information-circle-outline" message={CAPACITY_MESSAGE} />
        )}
        <LimitCards />
        {remainingCapacity > 0 && (
          <RowGroup title="Add a limit">
            {!hasSchengenLimit && (
              <ListRow
                icon="earth-outline"
                title="Schengen Area"
                description="90 days in any 180"
                onPress={() => openNewLimit('schengen')}
              />
            )}
            <ListRow
              icon="home-outline"
              title="Under 183 days in one country"
              description="Up to 182 days a year. Day 183 goes over."
              onPress={() => openNewLimit('residence')}
            />
            <ListRow
              icon="options-outline"
              title="Your own limit"
              description="Choose the countries, days and period"
              onPress={() => openNewLimit('custom')}
            />
          </RowGroup>
        )}
        <Disclaimer />
      </ScreenScrollView>
    </Screen>
  );
}
