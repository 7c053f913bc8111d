import { useRef, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import { TRIP_LIMITS, type TripContent } from '@/lib/trips/trip';

import { useTripField } from './useTripField';

export function NotesField(): ReactNode {
  const { setFocus } = useFormContext<TripContent>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useTripField('notes');
  const lastKey = useRef('');

  // A multiline input on iOS inserts a tab character instead of moving focus. Pasted tabs are kept.
  function changeText(text: string): void {
    if (lastKey.current === 'Tab' && text.includes('\t')) setFocus('highlights');
    else onChange(text);
    lastKey.current = '';
  }

  return (
    <TextField
      ref={ref}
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
