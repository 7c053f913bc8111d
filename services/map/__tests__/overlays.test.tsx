import { act, screen } from '@testing-library/react-native';

import { MAP_COLORS } from '@/lib/map/mapColors';
import { buildShadedPolygons } from '@/lib/map/shading';
import {
  emitNativeEvent,
  getHostMap,
  INITIAL_CAMERA,
  listHostViews,
  renderNativeMap,
  spyOnMapMethod,
} from '@/tests/support/nativeMap';

import { VIEW_TRACKING_DURATION_MS } from '../NativeOverlays';

const KYOTO = { latitude: 35.01, longitude: 135.77 };

function createMarker(id, tripCount = 1) {
  return { id, coordinate: KYOTO, status: 'upcoming', tripCount, accessibilityLabel: id };
}

function listHostMarkers() {
  return listHostViews(/Marker$/);
}

describe('markers', () => {
  it('reports the id of a pressed marker', () => {
    const onMarkerPress = jest.fn();
    renderNativeMap({ markers: [createMarker('kyoto')], onMarkerPress });

    emitNativeEvent(getHostMap(), 'onMarkerPress', { id: listHostMarkers()[0].props.identifier });

    expect(onMarkerPress).toHaveBeenCalledWith('kyoto');
  });

  it.each([
    [3, '3'],
    [2400, '2k'],
  ])('labels a cluster of %d trips "%s"', (tripCount, expectedText) => {
    renderNativeMap({ markers: [createMarker('cluster', tripCount)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('stops tracking view changes once a marker is drawn', () => {
    renderNativeMap({ markers: [createMarker('kyoto')] });

    act(() => jest.advanceTimersByTime(VIEW_TRACKING_DURATION_MS));

    expect(listHostMarkers()[0].props.tracksViewChanges).toBe(false);
  });

  it('mounts new markers after the existing ones, which keep their order', () => {
    const updateProps = renderNativeMap({ markers: ['a', 'b', 'c'].map((id) => createMarker(id)) });

    updateProps({ markers: ['d', 'c', 'a'].map((id) => createMarker(id)) });

    expect(listHostMarkers().map(({ props }) => props.identifier)).toEqual(['a', 'c', 'd']);
  });
});

describe('route', () => {
  it('draws each line in the colour of the route', () => {
    const line = [KYOTO, INITIAL_CAMERA.center];

    renderNativeMap({ route: { color: '#0E7499', lines: [line] } });

    expect(listHostViews(/Polyline$/)[0].props).toMatchObject({
      coordinates: line,
      strokeColor: '#0E7499',
    });
  });

  it('shows the number of a stop', () => {
    renderNativeMap({
      markers: [{ id: '2', coordinate: KYOTO, numberText: '2', color: '#0E7499' }],
    });

    expect(screen.getByText('2')).toBeOnTheScreen();
  });
});

describe('pin', () => {
  it('is a draggable marker', () => {
    renderNativeMap({ pin: KYOTO });

    expect(listHostMarkers()[0].props).toMatchObject({ coordinate: KYOTO, draggable: true });
  });

  it('reports where it was dropped', () => {
    const onPinDragEnd = jest.fn();
    renderNativeMap({ pin: INITIAL_CAMERA.center, onPinDragEnd });

    emitNativeEvent(listHostMarkers()[0], 'onDragEnd', { coordinate: KYOTO });

    expect(onPinDragEnd).toHaveBeenCalledWith(KYOTO);
  });
});

describe('polygons', () => {
  const polygons = buildShadedPolygons(new Map([['ZA', 'completed']]));

  it('draws a polygon with its holes', () => {
    renderNativeMap({ polygons });

    expect(listHostViews(/Polygon$/)[0].props).toMatchObject({
      coordinates: polygons[0].exterior,
      holes: [expect.any(Array)],
      fillColor: MAP_COLORS.light.shading.completed,
    });
  });

  it('fills the current country with the ongoing colour', () => {
    renderNativeMap({ polygons: buildShadedPolygons(new Map([['CZ', 'ongoing']])) });

    expect(listHostViews(/Polygon$/)[0].props.fillColor).toBe(MAP_COLORS.light.shading.ongoing);
  });

  it('does not render a polygon again when the camera and markers change', () => {
    spyOnMapMethod('animateCamera');
    const updateProps = renderNativeMap({ polygons });
    const { props } = listHostViews(/Polygon$/)[0];

    updateProps({ camera: { center: KYOTO, zoom: 8 }, markers: [createMarker('kyoto')] });

    expect(listHostViews(/Polygon$/)[0].props).toBe(props);
  });
});
