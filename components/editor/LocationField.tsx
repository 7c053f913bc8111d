import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AnchoredTextField } from '@/components/ui/AnchoredTextField';
import { TRIP_LIMITS, type TripContent } from '@/lib/trips/trip';

import { useDestinationRename } from './useDestinationRename';
import { useTripField, useTripFieldsSetter } from './useTripField';

export function LocationField(): ReactNode {
  const {
    field: { ref: anchorRef, value: location },
    fieldState,
  } = useTripField('location');
  const [countryCode, lat, lng] = useWatch<TripContent, ['countryCode', 'lat', 'lng']>({
    name: ['countryCode', 'lat', 'lng'],
  });
  const setFields = useTripFieldsSetter();
  const changeLocation = useDestinationRename({ countryCode, location, lat, lng }, setFields);
  return (
    <AnchoredTextField
      anchorRef={anchorRef}
      label="Location"
      placeholder="City or region"
      autoCapitalize="words"
      lengthLimit={TRIP_LIMITS.locationLength}
      error={fieldState.error?.message}
      value={location}
      onChangeText={changeLocation}
    />
  );
}
