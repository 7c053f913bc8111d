import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/CardSegment';
import { layoutStyles } from '@/components/ui/layout';
import { openPastTrip } from '@/components/ui/navigation';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import type { StayLimit } from '@/lib/settings/stayLimit';
import {
  buildStayList,
  type StayListItem,
  type StaySection,
  type StaySummary,
} from '@/lib/stayLimits/stayList';
import { SPACING } from '@/lib/theme/metrics';

import { StayRow } from './StayRow';
import { StaySheet } from './StaySheet';

const SECTION_TITLES: Record<StaySection, string> = {
  counted: 'Stays that count',
  future: 'In a later year',
  excluded: 'Left out',
  expired: 'No longer counted',
};

interface StayListProps {
  limitId: string;
  limit: StayLimit;
  /** Scrolls with the list. */
  header: ReactElement;
}

export function StayList({ limitId, limit, header }: StayListProps): ReactNode {
  const { trips, today } = useFocusedTrips();
  const { bottom } = useSafeAreaInsets();
  const items = useMemo(() => buildStayList(trips, limit, today), [trips, limit, today]);
  // The stay outlasts `isVisible`, because the sheet shows it while closing.
  const [sheet, setSheet] = useState<{ stay?: StaySummary; isVisible: boolean }>({
    isVisible: false,
  });

  function renderItem({ item }: { item: StayListItem }): ReactElement {
    return item.type === 'section' ? (
      <View style={[layoutStyles.contentColumn, styles.section]}>
        <SectionHeader title={SECTION_TITLES[item.key]} />
      </View>
    ) : (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <StayRow
          stay={item.stay}
          limit={limit}
          today={today}
          onPress={() => setSheet({ stay: item.stay, isVisible: true })}
        />
      </CardSegment>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StateMessage
            title="No stays yet"
            description="Trips to this limit’s countries are counted automatically. Add any recent ones, so that the count is right."
          >
            <Button label="Add a past trip" variant="secondary" onPress={openPastTrip} />
          </StateMessage>
        }
      />
      <StaySheet
        limitId={limitId}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
        {...sheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
