import fc from 'fast-check';

import { COUNTRIES } from '@/lib/countries/countries';
import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import {
  AMSTERDAM,
  APIA,
  AT_SEA,
  BERLIN,
  createRouteTrip,
  PRAGUE,
  SUVA,
} from '@/tests/support/routeTrips';

import { isCoordinateVisible } from '../camera';
import { createCountryLocation, listMapStops } from '../mapStops';
import {
  getCameraShowingLocations,
  getCountryCamera,
  getNextOverviewCamera,
  getOverviewCamera,
  getRouteCamera,
  getTripCamera,
} from '../tripCameras';
import { getCountryCentroid } from '../tripCoordinate';

const TAB_VIEWPORT = { width: 390, height: 760 };
const DETAIL_VIEWPORT = { width: 358, height: 168 };

function createUnpinnedTrip(countryCode) {
  return { countryCode, lat: null, lng: null };
}

function createPinLocation(latitude, longitude) {
  return { coordinate: { latitude, longitude }, isPinned: true };
}

function filterVisibleLocations(locations, camera, viewport = TAB_VIEWPORT) {
  return locations.filter(({ coordinate }) => isCoordinateVisible(coordinate, camera, viewport));
}

describe('getRouteCamera', () => {
  it.each([
    ['in Europe', [AMSTERDAM, BERLIN, PRAGUE]],
    ['across the antimeridian', [SUVA, APIA]],
  ])('shows every stop of a route %s', (_description, tripStops) => {
    const trip = createRouteTrip(tripStops);
    const stops = listMapStops([trip]);

    const camera = getRouteCamera(trip, stops, DETAIL_VIEWPORT);

    expect(filterVisibleLocations(stops, camera, DETAIL_VIEWPORT)).toEqual(stops);
  });

  it('treats stops on one point as a single destination', () => {
    const trip = createRouteTrip([AMSTERDAM, AT_SEA, AMSTERDAM]);

    expect(getRouteCamera(trip, listMapStops([trip]), DETAIL_VIEWPORT)).toEqual(
      getTripCamera(trip, DETAIL_VIEWPORT),
    );
  });
});

describe('getCameraShowingLocations', () => {
  const camera = { center: getCountryCentroid('FR'), zoom: 4 };

  it('keeps a camera that shows the locations', () => {
    expect(getCameraShowingLocations([createCountryLocation('BE')], TAB_VIEWPORT, camera)).toBe(
      camera,
    );
  });

  it('moves to a location out of view at the same zoom', () => {
    expect(getCameraShowingLocations([createPinLocation(35, 135)], TAB_VIEWPORT, camera)).toEqual({
      center: { latitude: expect.closeTo(35), longitude: expect.closeTo(135) },
      zoom: 4,
    });
  });
});

describe('getTripCamera', () => {
  it('centres near −18, 178 for FJ with no pin', () => {
    const { center } = getTripCamera(createUnpinnedTrip('FJ'), DETAIL_VIEWPORT);

    expect(center).toEqual({ latitude: expect.closeTo(-18, 0), longitude: expect.closeTo(178, 0) });
  });

  it.each([
    ['MC', 11, 14],
    ['PT', 4, 6],
    ['CA', 2, 3],
  ])('shows %s at a zoom from %d to %d', (countryCode, minZoom, maxZoom) => {
    const { zoom } = getTripCamera(createUnpinnedTrip(countryCode), DETAIL_VIEWPORT);

    expect(zoom).toBeGreaterThanOrEqual(minZoom);
    expect(zoom).toBeLessThanOrEqual(maxZoom);
  });

  it('shows the region around a pin in a large country', () => {
    const camera = getTripCamera({ countryCode: 'CA', lat: 49.28, lng: -123.12 }, DETAIL_VIEWPORT);

    expect(camera).toEqual({ center: { latitude: 49.28, longitude: -123.12 }, zoom: 5.5 });
  });
});

describe('getCountryCamera', () => {
  it('shows the centroid of every country', () => {
    const failedCountries = COUNTRIES.filter(
      ({ code }) =>
        !isCoordinateVisible(
          getCountryCentroid(code),
          getCountryCamera(code, TAB_VIEWPORT),
          TAB_VIEWPORT,
        ),
    );

    expect(failedCountries).toEqual([]);
  });
});

describe('getOverviewCamera', () => {
  it.each([[['JP']], [['IS', 'ZA', 'BR']], [['NZ', 'FJ', 'WS', 'PF']]])(
    'shows all of %j',
    (countryCodes) => {
      const locations = countryCodes.map(createCountryLocation);

      expect(filterVisibleLocations(locations, getOverviewCamera(locations, TAB_VIEWPORT))).toEqual(
        locations,
      );
    },
  );

  it('shows the largest group of trips that do not all fit', () => {
    const locations = ['NZ', 'FR', 'ES'].map(createCountryLocation);

    expect(filterVisibleLocations(locations, getOverviewCamera(locations, TAB_VIEWPORT))).toEqual(
      locations.slice(1),
    );
  });

  it('zooms out fully when trips are too far apart to fit', () => {
    const locations = ['CA', 'JP'].map(createCountryLocation);

    expect(getOverviewCamera(locations, TAB_VIEWPORT).zoom).toBe(2);
  });

  it('shows Canada from coast to coast for an unpinned trip there', () => {
    const coastalPins = [createPinLocation(49.28, -123.12), createPinLocation(44.65, -63.58)];

    const camera = getOverviewCamera([createCountryLocation('CA')], TAB_VIEWPORT);

    expect(filterVisibleLocations(coastalPins, camera)).toEqual(coastalPins);
  });

  it('zooms out fully when there are no trips', () => {
    expect(getOverviewCamera([], TAB_VIEWPORT).zoom).toBe(2);
  });
});

describe('getNextOverviewCamera', () => {
  it('adds no camera for a trip that is already in view near the edge', () => {
    const locations = ['MX', 'MX', 'DE', 'IT'].map(createCountryLocation);
    const camera = getOverviewCamera(locations, TAB_VIEWPORT);

    expect(getNextOverviewCamera(locations, TAB_VIEWPORT, camera)).toEqual(camera);
  });

  it('does not skip the camera between two that have similar centres', () => {
    const viewport = { width: 320, height: 505 };
    const northernPin = createPinLocation(32, -70);
    const locations = [
      northernPin,
      createPinLocation(-54, -103),
      createPinLocation(-73, -59),
      createPinLocation(-84, -81),
    ];

    const camera = getNextOverviewCamera(
      locations,
      viewport,
      getOverviewCamera(locations, viewport),
    );

    expect(isCoordinateVisible(northernPin.coordinate, camera, viewport)).toBe(true);
  });

  it('shows every trip over repeated calls', () => {
    const pinArbitrary = fc
      .tuple(fc.integer({ min: -84, max: 84 }), fc.integer({ min: -180, max: 180 }))
      .map(([latitude, longitude]) => createPinLocation(latitude, longitude));

    fc.assert(
      fc.property(fc.array(pinArbitrary, { maxLength: 30, size: 'max' }), (locations) => {
        const shownLocations = new Set();
        let camera = { center: { latitude: 0, longitude: 0 }, zoom: 18 };
        for (let callCount = 0; callCount < locations.length; callCount += 1) {
          camera = getNextOverviewCamera(locations, TAB_VIEWPORT, camera);
          filterVisibleLocations(locations, camera).forEach((location) =>
            shownLocations.add(location),
          );
        }

        expect(shownLocations.size).toBe(locations.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
