import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { formatClockTime, parseClockTime, type ClockTime } from '@/lib/dates/clockTime';
import { SPACING } from '@/lib/theme/metrics';

import { NumberGrid } from './NumberGrid';

const HOURS = range(24);
const MINUTES = range(0, 60, 5);

interface TimeSheetProps {
  title: string;
  isVisible: boolean;
  /** `HH:mm`, or null when no time is set. */
  time: string | null;
  /** Called on every tap. */
  onChange: (time: string | null) => void;
  onClose: () => void;
}

/** Sets a time of day without a date, so no time zone or clock change can shift it. */
export function TimeSheet({ time, onChange, ...sheetProps }: TimeSheetProps): ReactNode {
  const { hour, minute } = parseClockTime(time ?? '00:00');
  const isSet = time !== null;

  function changeTime(changes: Partial<ClockTime>): void {
    const nextTime = formatClockTime({ hour, minute, ...changes });
    onChange(nextTime);
    AccessibilityInfo.announceForAccessibility(nextTime);
  }

  function removeTime(): void {
    onChange(null);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="One minute earlier"
          isDisabled={!isSet}
          onPress={() => changeTime({ minute: minute - 1 })}
        />
        <AppText
          variant="headline"
          color={isSet ? 'label' : 'tertiaryLabel'}
          aria-label={time ?? 'No time set'}
          style={styles.time}
        >
          {time ?? '– – : – –'}
        </AppText>
        <IconButton
          icon="add"
          label="One minute later"
          isDisabled={!isSet}
          onPress={() => changeTime({ minute: minute + 1 })}
        />
      </View>
      <SheetContent
        footer={
          <View style={layoutStyles.wrappingRow}>
            <Button
              label="Remove time"
              variant="secondary"
              isDisabled={!isSet}
              onPress={removeTime}
              style={layoutStyles.grow}
            />
            <Button label="Done" onPress={sheetProps.onClose} style={layoutStyles.grow} />
          </View>
        }
      >
        <NumberGrid
          label="Hour"
          values={HOURS}
          selectedValue={isSet ? hour : null}
          onSelect={(value) => changeTime({ hour: value })}
        />
        <NumberGrid
          label="Minute"
          values={MINUTES}
          selectedValue={isSet ? minute : null}
          onSelect={(value) => changeTime({ minute: value })}
        />
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  time: { minWidth: 136, textAlign: 'center' },
});
