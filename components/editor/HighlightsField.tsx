import { dropRightWhile } from 'es-toolkit';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { TRIP_LIMITS } from '@/lib/trips/trip';

import { useTripField } from './useTripField';

/**
 * One line per highlight, followed by an empty line. Enter moves to the next line, and on the last
 * line calls `onSubmit`.
 */
export function HighlightsField({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { ref: registerInput, value: highlights, onChange } = useTripField('highlights').field;
  const inputs = useRef<(TextInput | null)[]>([]);
  const isFull = highlights.length >= TRIP_LIMITS.highlightCount;
  const lines = isFull ? highlights : [...highlights, ''];

  function setLines(changedLines: string[]): void {
    onChange(dropRightWhile(changedLines, (line) => line === ''));
  }

  function changeLine(lineIndex: number, text: string): void {
    setLines(lines.map((line, index) => (index === lineIndex ? text : line)));
  }

  function submitLine(lineIndex: number): void {
    if (lineIndex === lines.length - 1) onSubmit();
    else inputs.current[lineIndex + 1]?.focus();
  }

  return (
    <Field
      label="Highlights"
      counter={isFull ? `${highlights.length}/${TRIP_LIMITS.highlightCount}` : undefined}
    >
      {lines.map((line, lineIndex) => (
        <TextField
          key={lineIndex}
          ref={(input) => {
            inputs.current[lineIndex] = input;
            if (lineIndex === 0) registerInput(input);
          }}
          label={`Highlight ${lineIndex + 1}`}
          isLabelHidden
          placeholder="Add a highlight"
          value={line}
          lengthLimit={TRIP_LIMITS.highlightLength}
          enterKeyHint={lineIndex === lines.length - 1 ? 'done' : 'next'}
          submitBehavior="submit"
          onChangeText={(text) => changeLine(lineIndex, text)}
          onSubmitEditing={() => submitLine(lineIndex)}
          trailingControl={
            line !== '' && (
              <IconButton
                icon="close"
                label={`Remove highlight ${lineIndex + 1}`}
                variant="plain"
                onPress={() => setLines(lines.filter((_, index) => index !== lineIndex))}
              />
            )
          }
        />
      ))}
    </Field>
  );
}
