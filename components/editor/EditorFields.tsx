import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { TRIP_LIMITS } from '@/lib/trips/trip';

import { ColorField } from './ColorField';
import { CountryField } from './CountryField';
import { DateFields } from './DateFields';
import { EmojiField } from './EmojiField';
import { FieldRow } from './FieldRow';
import { HighlightsField } from './HighlightsField';
import { NotesField } from './NotesField';
import { PinField } from './PinField';
import { TripPreview } from './TripPreview';
import { useTripField } from './useTripField';

interface TripTextFieldProps extends Omit<TextFieldProps, 'value'> {
  name: 'title' | 'location';
}

function TripTextField({ name, ...textFieldProps }: TripTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useTripField(name);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}

interface EditorFieldsProps {
  isNewTrip: boolean;
  onSubmit: () => void;
}

export function EditorFields({ isNewTrip, onSubmit }: EditorFieldsProps): ReactNode {
  return (
    <>
      <TripPreview />
      <TripTextField
        name="title"
        label="Title"
        placeholder="Name your trip"
        lengthLimit={TRIP_LIMITS.titleLength}
      />
      <FieldRow>
        <CountryField />
        <TripTextField
          name="location"
          label="Location"
          placeholder="City or region"
          autoCapitalize="words"
          lengthLimit={TRIP_LIMITS.locationLength}
        />
      </FieldRow>
      <DateFields isNewTrip={isNewTrip} />
      <EmojiField />
      <ColorField />
      <PinField />
      <NotesField />
      <HighlightsField onSubmit={onSubmit} />
    </>
  );
}
