import { useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldAnchor } from '@/components/ui/FieldAnchor';
import { DisclosureIcon, Icon } from '@/components/ui/Icon';
import { StaticRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatDateRange, formatSpokenDateRange } from '@/lib/dates/formatDate';
import type { FocusHandle } from '@/lib/keyboard/keyboardService';
import { SPACING } from '@/lib/theme/metrics';
import { formatStopName, formatStopWithCountry, getStopEmoji } from '@/lib/trips/stopText';
import type { AdditionalStop } from '@/lib/trips/trip';
import { useToday } from '@/store/hooks';

interface StopRowProps {
  stop: AdditionalStop;
  endDate: CalendarDate;
  error: string | undefined;
  anchorRef: Ref<FocusHandle> | undefined;
  onPress: () => void;
}

export function StopRow({ stop, endDate, error, anchorRef, onPress }: StopRowProps): ReactNode {
  const today = useToday();
  const controlRef = useRef<FocusHandle>(null);
  const range = { startDate: stop.arrivalDate, endDate: error ? stop.arrivalDate : endDate };
  const label = `Stop: ${formatStopWithCountry(stop)}, ${error ?? formatSpokenDateRange(range, today)}`;
  useAnnouncement(error && label);

  return (
    <FieldAnchor ref={anchorRef} controlRef={controlRef}>
      <Touchable ref={controlRef} aria-label={label} onPress={onPress}>
        <StaticRow
          title={formatStopName(stop)}
          description={formatDateRange(range, today)}
          emoji={getStopEmoji(stop)}
          trailing={error ? <Icon name="alert-circle" color="error" /> : <DisclosureIcon />}
        />
        {error !== undefined && (
          <AppText variant="caption" color="error" style={styles.error}>
            {error}
          </AppText>
        )}
      </Touchable>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -SPACING.xs, paddingHorizontal: 14, paddingBottom: 10 },
});
