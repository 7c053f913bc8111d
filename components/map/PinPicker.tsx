import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layout';
import { SheetContent } from '@/components/ui/SheetContent';
import { TextField } from '@/components/ui/TextField';
import { useIsKeyboardVisible } from '@/components/ui/useIsKeyboardVisible';
import { clampCamera, isCoordinateVisible, type Viewport } from '@/lib/map/camera';
import { clampMarkerCoordinate } from '@/lib/map/mapStops';
import type { Coordinate } from '@/lib/map/mercator';
import { getCountryCamera, getTripCamera } from '@/lib/map/tripCameras';
import {
  formatCoordinate,
  getCountryCentroid,
  getTripPin,
  parseCoordinate,
  type TripLocation,
} from '@/lib/map/tripCoordinate';
import { SPACING } from '@/lib/theme/metrics';

import { AppMap, MapFrame } from './MapFrame';
import { PinNote } from './PinNote';
import { ZoomControls } from './ZoomControls';

/** A larger hint covers the pin on a small phone. */
const MAX_HINT_FONT_SCALE = 1.2;

interface PinMapProps {
  trip: TripLocation;
  pin: Coordinate | null;
  viewport: Viewport;
  onPinChange: (pin: Coordinate) => void;
}

function PinMap({ trip, pin, viewport, onPinChange }: PinMapProps): ReactNode {
  const [camera, setCamera] = useState(() =>
    getTripPin(trip) ? getTripCamera(trip, viewport) : getCountryCamera(trip.countryCode, viewport),
  );
  const [previousPin, setPreviousPin] = useState(pin);
  const cameraProps = { camera, viewport, onCameraChange: setCamera };
  const drawnPin = pin && clampMarkerCoordinate(pin);

  // Typed coordinates can put the pin outside the viewport.
  if (drawnPin && pin !== previousPin) {
    setPreviousPin(pin);
    if (!isCoordinateVisible(drawnPin, camera, viewport)) {
      setCamera(clampCamera({ ...camera, center: drawnPin }, viewport));
    }
  }

  return (
    <AppMap pin={drawnPin} onPress={onPinChange} onPinDragEnd={onPinChange} {...cameraProps}>
      <Card style={styles.hint}>
        <AppText
          variant="caption"
          color="secondaryLabel"
          maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
        >
          {pin ? 'Tap again, or hold and drag the pin' : 'Tap the map to drop a pin'}
        </AppText>
      </Card>
      <ZoomControls markerCoordinates={drawnPin ? [drawnPin] : []} {...cameraProps} />
    </AppMap>
  );
}

/** `pin` is null while `text` is empty or invalid. */
export interface PinDraft {
  pin: Coordinate | null;
  text: string;
}

export function createPinDraft(pin: Coordinate | null): PinDraft {
  return { pin, text: pin ? formatCoordinate(pin) : '' };
}

interface PinPickerProps {
  trip: TripLocation;
  draft: PinDraft;
  onDraftChange: (draft: PinDraft) => void;
  /** `pin` is null when the user removed it or chose none. */
  onConfirm: (pin: Coordinate | null) => void;
}

/** Chooses a pin on a map, or by its coordinates, which needs no map and no gesture. */
export function PinPicker({ trip, draft, onDraftChange, onConfirm }: PinPickerProps): ReactNode {
  const { pin, text } = draft;
  const isKeyboardVisible = useIsKeyboardVisible();
  const [error, setError] = useState<string>();
  const exampleText = formatCoordinate(getCountryCentroid(trip.countryCode));

  function updateDraft(nextDraft: PinDraft): void {
    onDraftChange(nextDraft);
    setError(undefined);
  }

  function movePin(coordinate: Coordinate): void {
    Keyboard.dismiss();
    updateDraft(createPinDraft(coordinate));
  }

  function confirmPin(): void {
    if (pin || text.trim() === '') onConfirm(pin);
    else
      setError(`Enter a latitude (−90 to 90) and a longitude (−180 to 180), like ${exampleText}`);
  }

  return (
    <>
      <MapFrame renderFallback={(notice) => <SheetContent>{notice}</SheetContent>}>
        {(viewport) => <PinMap trip={trip} pin={pin} viewport={viewport} onPinChange={movePin} />}
      </MapFrame>
      <View style={styles.footer}>
        {/* Half-typed coordinates are usually far from the country. */}
        {pin && !isKeyboardVisible && <PinNote countryCode={trip.countryCode} pin={pin} />}
        <TextField
          label="Coordinates"
          placeholder="Latitude, longitude"
          value={text}
          error={error}
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          onChangeText={(typedText) =>
            updateDraft({ pin: parseCoordinate(typedText), text: typedText })
          }
          onSubmitEditing={confirmPin}
        />
        <View style={layoutStyles.wrappingRow}>
          {text !== '' && (
            <Button
              label="Remove pin"
              variant="secondary"
              onPress={() => onConfirm(null)}
              style={layoutStyles.grow}
            />
          )}
          <Button label="Done" onPress={confirmPin} style={layoutStyles.grow} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    margin: SPACING.md,
    paddingVertical: SPACING.sm,
    pointerEvents: 'none',
  },
  footer: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
