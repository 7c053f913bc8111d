import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { AnchoredTextField } from '@/components/ui/AnchoredTextField';
import { FieldRow } from '@/components/ui/FieldRow';
import { TRIP_LIMITS, type TripContent } from '@/lib/trips/trip';

import { ColorField } from './ColorField';
import { CountryField } from './CountryField';
import { DateFields } from './DateFields';
import { DepartureTimeField } from './DepartureTimeField';
import { DraftLimitWarnings } from './DraftLimitWarnings';
import { EmojiField } from './EmojiField';
import { HighlightsField } from './HighlightsField';
import { LocationField } from './LocationField';
import { NotesField } from './NotesField';
import { PinField } from './PinField';
import { StopsField } from './StopsField';
import { TripPreview } from './TripPreview';
import { useTripField, useTripFieldsSetter } from './useTripField';

function TitleField(): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useTripField('title');
  return (
    <AnchoredTextField
      anchorRef={ref}
      label="Title"
      placeholder="Name your trip"
      lengthLimit={TRIP_LIMITS.titleLength}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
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
  tripId: string;
  isNewTrip: boolean;
  onSubmit: () => void;
}

export function EditorFields({ tripId, isNewTrip, onSubmit }: EditorFieldsProps): ReactNode {
  const highlightInputsRef = useRef<(TextInput | null)[]>([]);
  return (
    <>
      <TripPreview />
      <TitleField />
      <FieldRow>
        <CountryField />
        <LocationField />
      </FieldRow>
      <DateFields isNewTrip={isNewTrip} />
      <DraftLimitWarnings tripId={tripId} />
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
