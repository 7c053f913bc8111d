import { screen } from '@testing-library/react-native';

import { getCountryCamera } from '@/lib/map/tripCameras';
import { pressButton, typeText, waitForTransitions } from '@/tests/support/actions';
import { saveTrip } from '@/tests/support/editor';
import { emitMapEvent, getMapProps, layOutMaps, MAP_VIEWPORT } from '@/tests/support/map';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

const KYOTO_PIN = { lat: 35.011636, lng: 135.768029 };
const TOKYO = { latitude: 35.68, longitude: 139.69 };

async function openPinPicker(tripFields, services) {
  const trip = createTestTrip({ countryCode: 'JP', ...tripFields });
  const app = await renderApp({
    trips: [trip],
    initialUrl: `/edit-trip/${trip.id}`,
    services,
  });
  await pressButton(/^(Drop a|Map) pin:/);
  layOutMaps();
  return app;
}

describe('pin picker', () => {
  it('is disabled until the trip has a country', async () => {
    await renderApp({ initialUrl: '/new-trip' });

    expect(
      screen.getByRole('button', { name: 'Drop a pin: Choose a country first' }),
    ).toBeDisabled();
  });

  it('opens on the country', async () => {
    await openPinPicker();

    expect(getMapProps().camera).toEqual(getCountryCamera('JP', MAP_VIEWPORT));
  });

  it.each(['onPress', 'onPinDragEnd'])('saves the pin set by %s', async (handlerName) => {
    const app = await openPinPicker(KYOTO_PIN);

    await emitMapEvent(handlerName, TOKYO);
    await pressButton('Done');

    expect(await saveTrip(app)).toMatchObject({ lat: 35.68, lng: 139.69 });
  });

  it('removes the pin', async () => {
    const app = await openPinPicker(KYOTO_PIN);

    await pressButton('Remove pin');

    expect(await saveTrip(app)).toMatchObject({ lat: null, lng: null });
  });

  it('keeps the previous pin when a new one is discarded', async () => {
    const app = await openPinPicker(KYOTO_PIN);
    await emitMapEvent('onPress', TOKYO);

    await pressButton('Close');
    await pressButton('Discard');
    await waitForTransitions();

    expect(await saveTrip(app)).toMatchObject(KYOTO_PIN);
  });

  it('keeps a new pin on "Keep editing"', async () => {
    await openPinPicker();
    await emitMapEvent('onPress', TOKYO);

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getMapProps().pin).toEqual(TOKYO);
  });

  it('closes without asking when the pin is unchanged', async () => {
    await openPinPicker(KYOTO_PIN);

    await pressButton('Close');

    expect(screen.queryByLabelText('Coordinates')).toBeNull();
  });

  it('notes a pin that is far from the country', async () => {
    await openPinPicker({ countryCode: 'ES' });

    await typeText('Coordinates', '2.1686, 41.3874');

    expect(screen.getByRole('alert')).toHaveTextContent(/far from Spain/);
  });

  it('leaves that note in the editor after Done', async () => {
    await openPinPicker({ countryCode: 'ES' });
    await typeText('Coordinates', '2.1686, 41.3874');

    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent(/far from Spain/);
  });

  it('does not round an untouched pin', async () => {
    const app = await openPinPicker(KYOTO_PIN);

    await pressButton('Done');

    expect(await saveTrip(app)).toMatchObject(KYOTO_PIN);
  });

  it('saves typed coordinates in a build with no map', async () => {
    const app = await openPinPicker({}, { MapCanvas: null });

    await typeText('Coordinates', '35.68, 139.69');
    await pressButton('Done');

    expect(await saveTrip(app)).toMatchObject({ lat: 35.68, lng: 139.69 });
  });

  it('moves the map to typed coordinates that are out of view', async () => {
    await openPinPicker();

    await typeText('Coordinates', '48.86, 2.35');

    expect(getMapProps().camera.center).toEqual({ latitude: 48.86, longitude: 2.35 });
  });

  it('shows an error for invalid coordinates', async () => {
    await openPinPicker();

    await typeText('Coordinates', '135, 35');
    await pressButton('Done');

    expect(screen.getByText(/^Enter a latitude \(−90 to 90\)/)).toBeOnTheScreen();
  });

  it('keeps invalid coordinates in the field', async () => {
    await openPinPicker();

    await typeText('Coordinates', '135, 35');
    await pressButton('Done');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('135, 35');
  });
});
