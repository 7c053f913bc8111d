import { range, sumBy } from 'es-toolkit';

import { generatePinnedTrips } from '@/dev/generatePinnedTrips';
import {
  AMSTERDAM,
  APIA,
  AT_SEA,
  BERLIN,
  createRouteTrip,
  PRAGUE,
  SUVA,
} from '@/tests/support/routeTrips';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';

import { clampCamera, getScreenPoint } from '../camera';
import { listMapStops } from '../mapStops';
import {
  countMarkerTrips,
  createClusterIndex,
  formatStopNames,
  getClusterExpansionCamera,
  queryMarkers,
} from '../markers';
import { getCountryCentroid } from '../tripCoordinate';

const PHONE_VIEWPORT = { width: 390, height: 760 };
const TABLET_VIEWPORT = { width: 1024, height: 1300 };
const ORIGIN = { latitude: 0, longitude: 0 };
const PARIS = { countryCode: 'FR', lat: 48.86, lng: 2.35 };
const LYON = { countryCode: 'FR', lat: 45.76, lng: 4.84 };

function indexTrips(tripFields) {
  return createClusterIndex(
    listMapStops(tripFields.map((fields) => createTestTrip(fields))),
    TODAY,
  );
}

function queryWorld(index) {
  return queryMarkers(index, { center: ORIGIN, zoom: 2 }, TABLET_VIEWPORT);
}

describe('queryMarkers', () => {
  it('returns 3 markers for trips to SC, MV and VA', () => {
    const index = indexTrips(['SC', 'MV', 'VA'].map((countryCode) => ({ countryCode })));

    expect(queryWorld(index)).toHaveLength(3);
  });

  it('puts a marker on the pin', () => {
    expect(queryWorld(indexTrips([PARIS]))[0].coordinate).toEqual({
      latitude: 48.86,
      longitude: 2.35,
    });
  });

  it('treats 0, 0 as a pin', () => {
    expect(queryWorld(indexTrips([{ lat: 0, lng: 0 }]))[0].coordinate).toEqual(ORIGIN);
  });

  it.each([
    ['upcoming', 1],
    ['ongoing', 0],
    ['completed', -1],
  ])('gives a marker the status of its %s trip', (status, offsetDays) => {
    expect(queryWorld(indexTrips([createRelativeDates(offsetDays)]))[0].status).toBe(status);
  });

  it('gives a cluster the status that its trips share', () => {
    const index = indexTrips([createRelativeDates(1), createRelativeDates(2)]);

    expect(queryWorld(index)).toMatchObject([{ tripCount: 2, status: 'upcoming' }]);
  });

  it('gives a cluster of different statuses the status mixed', () => {
    const index = indexTrips([createRelativeDates(1), createRelativeDates(-1)]);

    expect(queryWorld(index)).toMatchObject([{ tripCount: 2, status: 'mixed' }]);
  });

  it('returns the markers on both sides of the antimeridian, and no distant one', () => {
    const index = indexTrips(['FJ', 'WS', 'FR'].map((countryCode) => ({ countryCode })));
    const camera = { center: { latitude: -15, longitude: -178 }, zoom: 5 };

    const markers = queryMarkers(index, camera, PHONE_VIEWPORT);

    expect(markers.map(({ trips }) => trips[0].countryCode)).toEqual(['FJ', 'WS']);
  });

  it('keeps trips on one point in a cluster at the maximum zoom', () => {
    const index = indexTrips([{ countryCode: 'PT' }, { countryCode: 'PT' }]);
    const camera = { center: getCountryCentroid('PT'), zoom: 18 };

    expect(queryMarkers(index, camera, PHONE_VIEWPORT)).toMatchObject([{ tripCount: 2 }]);
  });

  it('counts a trip once in a cluster that has several of its stops', () => {
    const index = indexTrips([createRouteTrip([BERLIN, PRAGUE]), BERLIN]);

    expect(queryWorld(index)).toMatchObject([{ tripCount: 2 }]);
  });

  it('names the stop in the label of each marker of a trip', () => {
    const markers = queryWorld(indexTrips([createRouteTrip([BERLIN, SUVA])]));

    expect(markers.map(({ accessibilityLabel }) => accessibilityLabel)).toEqual([
      'Upcoming trip: Grand tour, Berlin',
      'Upcoming trip: Grand tour, Suva',
    ]);
  });

  it.each([90, -90])('draws the whole marker of a pin at latitude %d inside the map', (lat) => {
    const camera = clampCamera(
      { center: { latitude: lat, longitude: 0 }, zoom: 2 },
      PHONE_VIEWPORT,
    );

    const [marker] = queryMarkers(indexTrips([{ lat, lng: 0 }]), camera, PHONE_VIEWPORT);

    const { y } = getScreenPoint(marker.coordinate, camera, PHONE_VIEWPORT);
    expect(Math.min(y, PHONE_VIEWPORT.height - y)).toBeGreaterThan(22);
  });

  describe('on the second stop of a trip', () => {
    function indexOngoingTrip(stops) {
      return indexTrips([createRouteTrip(stops, -4)]);
    }

    it('gives each marker the status of its stop', () => {
      const markers = queryWorld(indexOngoingTrip([BERLIN, SUVA, { ...AT_SEA, lat: 0, lng: -30 }]));

      expect(markers.map(({ stops, status }) => [stops[0].stopNumber, status]).sort()).toEqual([
        [1, 'completed'],
        [2, 'ongoing'],
        [3, 'upcoming'],
      ]);
    });

    it('positions the marker of nearby stops on the current one', () => {
      expect(queryWorld(indexOngoingTrip([AMSTERDAM, BERLIN, PRAGUE]))).toMatchObject([
        { status: 'ongoing', coordinate: { latitude: BERLIN.lat, longitude: BERLIN.lng } },
      ]);
    });
  });

  describe('with 10,000 pinned trips', () => {
    const index = createClusterIndex(listMapStops(generatePinnedTrips(10_000, TODAY)), TODAY);

    it('returns at most 200 markers at any zoom', () => {
      const markerCounts = range(2, 19).map(
        (zoom) => queryMarkers(index, { center: ORIGIN, zoom }, TABLET_VIEWPORT).length,
      );

      expect(Math.max(...markerCounts)).toBeLessThanOrEqual(200);
    });

    it('omits no trip to stay within the limit', () => {
      expect(sumBy(queryWorld(index), ({ tripCount }) => tripCount)).toBe(10_000);
    });
  });
});

describe('getClusterExpansionCamera', () => {
  it('returns a camera at which nearby trips have a marker each', () => {
    const index = indexTrips([PARIS, LYON]);

    const camera = getClusterExpansionCamera(queryWorld(index)[0].stops, PHONE_VIEWPORT, 2);

    expect(queryMarkers(index, camera, PHONE_VIEWPORT)).toHaveLength(2);
  });

  it('zooms in on a cluster that only the marker limit keeps together', () => {
    const index = indexTrips([PARIS, LYON]);

    const camera = getClusterExpansionCamera(queryWorld(index)[0].stops, PHONE_VIEWPORT, 7);

    expect(camera.zoom).toBe(8);
  });

  it('returns null for trips on one point', () => {
    const index = indexTrips([PARIS, PARIS]);

    expect(getClusterExpansionCamera(queryWorld(index)[0].stops, PHONE_VIEWPORT, 2)).toBeNull();
  });
});

describe('countMarkerTrips', () => {
  it('counts a trip with two markers once', () => {
    expect(countMarkerTrips(queryWorld(indexTrips([createRouteTrip([BERLIN, SUVA])])))).toBe(1);
  });
});

describe('formatStopNames', () => {
  it.each([
    [undefined, [BERLIN]],
    ['Berlin and Prague', [BERLIN, PRAGUE, BERLIN]],
    ['Berlin and 4 more stops', [BERLIN, PRAGUE, AMSTERDAM, SUVA, APIA]],
  ])('returns %s', (expectedText, stops) => {
    expect(formatStopNames(listMapStops([createRouteTrip(stops)]))).toBe(expectedText);
  });
});
