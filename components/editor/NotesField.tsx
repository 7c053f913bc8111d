import { useRef, type ReactNode } from 'react';

import { AnchoredTextField } from '@/components/ui/AnchoredTextField';
import { TRIP_LIMITS } from '@/lib/trips/trip';

import { useTripField } from './useTripField';

export function NotesField({ onTab }: { onTab: () => void }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useTripField('notes');
  const lastKey = useRef('');

  // A multiline input on iOS inserts a tab character instead of moving focus. Pasted tabs are kept.
  function changeText(text: string): void {
    if (lastKey.current === 'Tab' && text.includes('\t')) onTab();
    else onChange(text);
    lastKey.current = '';
  }

  return (
    <AnchoredTextField
      anchorRef={ref}
      label="Notes"
      placeholder="Anything to remember"
      multiline
      value={value}
      lengthLimit={TRIP_LIMITS.notesLength}
      error={fieldState.error?.message}
      onKeyPress={({ nativeEvent }) => {
        lastKey.current = nativeEvent.key;
      }}
      onChangeText={changeText}
    />
  );
}
