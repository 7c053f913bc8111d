import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { chooseCountry, pressButton, typeText } from '@/tests/support/actions';
import { emitMapEvent, getMapProps, layOutMaps, listMountedMaps } from '@/tests/support/map';
import { renderApp } from '@/tests/support/renderApp';
import { AMSTERDAM, BERLIN, createRouteTrip } from '@/tests/support/routeTrips';
import { createTestTrip } from '@/tests/support/trips';

const trip = createTestTrip({ countryCode: 'JP', lat: 35.01, lng: 135.77 });

function receivesTouches(element) {
  if (!element) return true;
  return (
    StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none' &&
    receivesTouches(element.parent)
  );
}

describe('Trip detail map', () => {
  beforeEach(async () => {
    await renderApp({ trips: [trip], initialUrl: `/trip/${trip.id}` });
    layOutMaps();
  });

  it('centres on the pin', () => {
    expect(getMapProps().camera.center).toEqual({ latitude: 35.01, longitude: 135.77 });
  });

  it('leaves touches to the scrolling page', () => {
    expect(receivesTouches(screen.getByTestId('map-canvas'))).toBe(false);
  });

  it('zooms with its buttons', async () => {
    const { zoom } = getMapProps().camera;

    await pressButton('Zoom in');

    expect(getMapProps().camera.zoom).toBe(zoom + 1);
  });

  it('returns to a pin that zooming in would hide', async () => {
    await emitMapEvent('onCameraChange', { center: { latitude: 35, longitude: 130 }, zoom: 5 });

    await pressButton('Zoom in');

    expect(getMapProps().camera.center).toEqual({ latitude: 35.01, longitude: 135.77 });
  });

  it('expands into a map that takes gestures', async () => {
    await pressButton('Expand map');
    layOutMaps();

    expect(listMountedMaps().map(receivesTouches)).toEqual([false, true]);
  });

  it('keeps its camera after an edit that it does not show', async () => {
    await pressButton('Zoom in');
    const { camera } = getMapProps();

    await pressButton(/^Edit/);
    await typeText('Title', 'Autumn in Kyoto');
    await pressButton('Save');

    expect(getMapProps().camera).toEqual(camera);
  });

  it('moves to the new country after an edit', async () => {
    await pressButton(/^Edit/);
    await chooseCountry('Fiji');
    await pressButton('Save');

    expect(getMapProps().camera.center.longitude).toBeCloseTo(178, 0);
  });
});

describe('Trip detail map with stops', () => {
  beforeEach(async () => {
    const routeTrip = createRouteTrip([AMSTERDAM, BERLIN]);
    await renderApp({ trips: [routeTrip], initialUrl: `/trip/${routeTrip.id}` });
    layOutMaps();
  });

  it('numbers the stops', () => {
    expect(getMapProps().markers).toMatchObject([{ numberText: '1' }, { numberText: '2' }]);
  });

  it('joins the stops with a line', () => {
    expect(getMapProps().route.lines).toMatchObject([[{ longitude: 4.9 }, { longitude: 13.4 }]]);
  });
});
