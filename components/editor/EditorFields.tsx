import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';

import type { TextFieldProps } from '@/components/ui/TextField';
import { TRIP_LIMITS, type TripContent } from '@/lib/trips/trip';

import { AnchoredTextField } from '@/components/ui/AnchoredTextField';
import { ColorField } from './ColorField';
import { CountryField } from './CountryField';
import { DateFields } from './DateFields';
import { DepartureTimeField } from './DepartureTimeField';
import { EmojiField } from './EmojiField';
import { FieldRow } from '@/components/ui/FieldRow';
import { HighlightsField } from './HighlightsField';
import { NotesField } from './NotesField';
import { PinField } from './PinField';
import { StopsField } from './StopsField';
import { TripPreview } from './TripPreview';
import { useTripField, useTripFieldsSetter } from './useTripField';

interface TripTextFieldProps extends Omit<TextFieldProps, 'value'> {
  name: 'title' | 'location';
}

function TripTextField({ name, ...textFieldProps }: TripTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useTripField(name);
  return (
    <AnchoredTextField
      anchorRef={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}

function TripPinField(): ReactNode {
  const countryCode = useWatch<TripContent, 'countryCode'>({ name: 'countryCode' });
  const lat = useTripField('lat').field.value;
  const lng = useTripField('lng').field.value;
  const setFields = useTripFieldsSetter();
  return <PinField countryCode={countryCode} lat={lat} lng={lng} onChange={setFields} />;
}

interface EditorFieldsProps {
  isNewTrip: boolean;
  onSubmit: () => void;
}

export function EditorFields({ isNewTrip, onSubmit }: EditorFieldsProps): ReactNode {
  const highlightInputsRef = useRef<(TextInput | null)[]>([]);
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
      <DepartureTimeField />
      <StopsField />
      <EmojiField />
      <ColorField />
      <TripPinField />
      <NotesField onTab={() => highlightInputsRef.current[0]?.focus()} />
      <HighlightsField inputsRef={highlightInputsRef} onSubmit={onSubmit} />
    </>
  );
}
