import { useState, type ReactNode } from 'react';

import { PinNote } from '@/components/map/PinNote';
import { PinSheet } from '@/components/map/PinSheet';
import { formatCoordinate, getTripPin, type TripLocation } from '@/lib/map/tripCoordinate';

import { OptionalField } from './OptionalField';

interface PinFieldProps extends TripLocation {
  onChange: (pin: Pick<TripLocation, 'lat' | 'lng'>) => void;
}

/** The pin of a trip or of a stop. It is disabled while `countryCode` is empty. */
export function PinField({ countryCode, lat, lng, onChange }: PinFieldProps): ReactNode {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const pin = getTripPin({ lat, lng });
  const hasCountry = countryCode !== '';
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
        onChange={(nextPin) =>
          onChange({ lat: nextPin?.latitude ?? null, lng: nextPin?.longitude ?? null })
        }
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
