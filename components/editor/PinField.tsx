import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { PinNote } from '@/components/map/PinNote';
import { PinSheet } from '@/components/map/PinSheet';
import type { Coordinate } from '@/lib/map/mercator';
import { formatCoordinate, getTripPin } from '@/lib/map/tripCoordinate';
import type { TripContent } from '@/lib/trips/trip';

import { OptionalField } from './OptionalField';
import { useTripField, useTripFieldsSetter } from './useTripField';

export function PinField(): ReactNode {
  const setFields = useTripFieldsSetter();
  const countryCode = useWatch<TripContent, 'countryCode'>({ name: 'countryCode' });
  const lat = useTripField('lat').field.value;
  const lng = useTripField('lng').field.value;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const pin = getTripPin({ lat, lng });
  const hasCountry = countryCode !== '';

  function setPin(nextPin: Coordinate | null): void {
    setFields({ lat: nextPin?.latitude ?? null, lng: nextPin?.longitude ?? null });
  }

  return (
    <>
      <OptionalField
        icon={pin ? 'location' : 'location-outline'}
        title={pin ? 'Map pin' : 'Drop a pin'}
        value={pin && formatCoordinate(pin)}
        hint={hasCountry ? undefined : 'Choose a country first'}
        isDisabled={!hasCountry}
        onPress={() => setIsPickerVisible(true)}
      />
      {pin && <PinNote countryCode={countryCode} pin={pin} />}
      <PinSheet
        trip={{ countryCode, lat, lng }}
        isVisible={isPickerVisible}
        onChange={setPin}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
