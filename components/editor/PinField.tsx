import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { PinPicker } from '@/components/map/PinPicker';
import { AppText } from '@/components/ui/AppText';
import { useFieldBoxStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import type { Coordinate } from '@/lib/map/mercator';
import { formatCoordinate, getTripPin } from '@/lib/map/tripCoordinate';
import { SPACING } from '@/lib/theme/metrics';
import type { TripContent } from '@/lib/trips/trip';

import { useTripField } from './useTripField';

export function PinField(): ReactNode {
  const boxStyles = useFieldBoxStyles();
  const countryCode = useWatch<TripContent, 'countryCode'>({ name: 'countryCode' });
  const { field: latitudeField } = useTripField('lat');
  const { field: longitudeField } = useTripField('lng');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const trip = { countryCode, lat: latitudeField.value, lng: longitudeField.value };
  const pin = getTripPin(trip);
  const hasCountry = countryCode !== '';
  const title = pin ? 'Map pin' : 'Drop a pin';
  const hint = hasCountry ? 'Optional' : 'Choose a country first';
  const detail = pin ? formatCoordinate(pin) : hint;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function setPin(nextPin: Coordinate | null): void {
    setIsPickerVisible(false);
    // `lat` is set last, because the schema reports a missing `lat` or `lng` on that field.
    longitudeField.onChange(nextPin?.longitude ?? null);
    latitudeField.onChange(nextPin?.latitude ?? null);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}: ${detail}`}
        disabled={!hasCountry}
        onPress={openPicker}
        style={[boxStyles.box, styles.content]}
      >
        <Icon name={pin ? 'location' : 'location-outline'} color={pin ? 'primaryLabel' : 'label'} />
        <AppText style={layoutStyles.grow}>{title}</AppText>
        <AppText variant="caption" color="tertiaryLabel">
          {detail}
        </AppText>
      </Touchable>
      <Sheet
        title="Drop a pin"
        isFullHeight
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      >
        <PinPicker trip={trip} onConfirm={setPin} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexWrap: 'wrap', columnGap: 6, paddingHorizontal: 14, paddingVertical: SPACING.md },
});
