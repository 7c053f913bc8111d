import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DraftSheet } from '@/components/ui/DraftSheet';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layout';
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
  initialTime: string | null;
  /** Called by Done and Remove time. */
  onChange: (time: string | null) => void;
  /** Must set `isVisible` to false. Also called after `onChange`. */
  onClose: () => void;
}

/** Sets a time of day without a date, so no time zone or clock change can shift it. */
export function TimeSheet({ initialTime, onChange, ...sheetProps }: TimeSheetProps): ReactNode {
  const [draft, setDraft] = useState<string | null>(null);
  const time = draft ?? initialTime;
  const { hour, minute } = parseClockTime(time ?? '00:00');
  const isSet = time !== null;

  function changeTime(changes: Partial<ClockTime>): void {
    const nextTime = formatClockTime({ hour, minute, ...changes });
    setDraft(nextTime);
    AccessibilityInfo.announceForAccessibility(nextTime);
  }

  function applyAndClose(nextTime: string | null): void {
    onChange(nextTime);
    sheetProps.onClose();
  }

  return (
    <DraftSheet hasChanges={time !== initialTime} onClosed={() => setDraft(null)} {...sheetProps}>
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
              onPress={() => applyAndClose(null)}
              style={layoutStyles.grow}
            />
            <Button label="Done" onPress={() => applyAndClose(time)} style={layoutStyles.grow} />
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
    </DraftSheet>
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
