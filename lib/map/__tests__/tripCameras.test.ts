import fc from 'fast-check';

import { COUNTRIES } from '@/lib/countries/countries';
import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';

import { isCoordinateVisible } from '../camera';
import {
  getCountryCamera,
  getNextOverviewCamera,
  getOverviewCamera,
  getTripCamera,
} from '../tripCameras';
import { getCountryCentroid, getTripCoordinate } from '../tripCoordinate';

const TAB_VIEWPORT = { width: 390, height: 760 };
const DETAIL_VIEWPORT = { width: 358, height: 168 };

function createUnpinnedTrip(countryCode) {
  return { countryCode, lat: null, lng: null };
}

function filterVisibleTrips(trips, camera) {
  return trips.filter((trip) => isCoordinateVisible(getTripCoordinate(trip), camera, TAB_VIEWPORT));
}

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
      const trips = countryCodes.map(createUnpinnedTrip);

      expect(filterVisibleTrips(trips, getOverviewCamera(trips, TAB_VIEWPORT))).toEqual(trips);
    },
  );

  it('shows the largest group of trips that do not all fit', () => {
    const trips = ['NZ', 'FR', 'ES'].map(createUnpinnedTrip);

    expect(filterVisibleTrips(trips, getOverviewCamera(trips, TAB_VIEWPORT))).toEqual(
      trips.slice(1),
    );
  });

  it('zooms out fully when trips are too far apart to fit', () => {
    const trips = ['CA', 'JP'].map(createUnpinnedTrip);

    expect(getOverviewCamera(trips, TAB_VIEWPORT).zoom).toBe(2);
  });

  it('shows Canada from coast to coast for an unpinned trip there', () => {
    const coastalPins = [
      { lat: 49.28, lng: -123.12 },
      { lat: 44.65, lng: -63.58 },
    ];

    const camera = getOverviewCamera([createUnpinnedTrip('CA')], TAB_VIEWPORT);

    expect(filterVisibleTrips(coastalPins, camera)).toEqual(coastalPins);
  });

  it('zooms out fully when there are no trips', () => {
    expect(getOverviewCamera([], TAB_VIEWPORT).zoom).toBe(2);
  });
});

describe('getNextOverviewCamera', () => {
  it('adds no camera for a trip that is already in view near the edge', () => {
    const trips = ['MX', 'MX', 'DE', 'IT'].map(createUnpinnedTrip);
    const camera = getOverviewCamera(trips, TAB_VIEWPORT);

    expect(getNextOverviewCamera(trips, TAB_VIEWPORT, camera)).toEqual(camera);
  });

  it('does not skip the camera between two that have similar centres', () => {
    const viewport = { width: 320, height: 505 };
    const northernPin = { lat: 32, lng: -70 };
    const trips = [
      northernPin,
      { lat: -54, lng: -103 },
      { lat: -73, lng: -59 },
      { lat: -84, lng: -81 },
    ];

    const camera = getNextOverviewCamera(trips, viewport, getOverviewCamera(trips, viewport));

    expect(isCoordinateVisible(getTripCoordinate(northernPin), camera, viewport)).toBe(true);
  });

  it('shows every trip over repeated calls', () => {
    const pinArbitrary = fc.record({
      lat: fc.integer({ min: -84, max: 84 }),
      lng: fc.integer({ min: -180, max: 180 }),
    });

    fc.assert(
      fc.property(fc.array(pinArbitrary, { maxLength: 30, size: 'max' }), (trips) => {
        const shownTrips = new Set();
        let camera = { center: { latitude: 0, longitude: 0 }, zoom: 18 };
        for (let callCount = 0; callCount < trips.length; callCount += 1) {
          camera = getNextOverviewCamera(trips, TAB_VIEWPORT, camera);
          filterVisibleTrips(trips, camera).forEach((trip) => shownTrips.add(trip));
        }

        expect(shownTrips.size).toBe(trips.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
