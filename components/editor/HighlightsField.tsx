import { dropRightWhile } from 'es-toolkit';
import type { ReactNode, RefObject } from 'react';
import type { TextInput } from 'react-native';

import { AnchoredTextField } from '@/components/ui/AnchoredTextField';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { countCodePoints } from '@/lib/text/unicode';
import { TRIP_LIMITS } from '@/lib/trips/trip';

import { useTripField } from './useTripField';

interface HighlightsFieldProps {
  /** Receives the input of each line. */
  inputsRef: RefObject<(TextInput | null)[]>;
  onSubmit: () => void;
}

/**
 * One line per highlight, followed by an empty line. Enter moves to the next line, and on the last
 * line calls `onSubmit`.
 */
export function HighlightsField({ inputsRef, onSubmit }: HighlightsFieldProps): ReactNode {
  const { ref: anchorRef, value: highlights, onChange } = useTripField('highlights').field;
  const isFull = highlights.length >= TRIP_LIMITS.highlightCount;
  const lines = isFull ? highlights : [...highlights, ''];
  const firstInvalidIndex = lines.findIndex(
    (line) => countCodePoints(line.trim()) > TRIP_LIMITS.highlightLength,
  );

  function setLines(changedLines: string[]): void {
    onChange(dropRightWhile(changedLines, (line) => line === ''));
  }

  function changeLine(lineIndex: number, text: string): void {
    setLines(lines.map((line, index) => (index === lineIndex ? text : line)));
  }

  function submitLine(lineIndex: number): void {
    if (lineIndex === lines.length - 1) onSubmit();
    else inputsRef.current[lineIndex + 1]?.focus();
  }

  return (
    <Field
      label="Highlights"
      counter={isFull ? `${highlights.length}/${TRIP_LIMITS.highlightCount}` : undefined}
    >
      {lines.map((line, lineIndex) => (
        <AnchoredTextField
          key={lineIndex}
          ref={(input) => {
            inputsRef.current[lineIndex] = input;
          }}
          anchorRef={lineIndex === firstInvalidIndex ? anchorRef : undefined}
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
