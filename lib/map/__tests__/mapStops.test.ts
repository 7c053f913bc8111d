import { AMSTERDAM, AT_SEA, BERLIN, createRouteTrip, PRAGUE } from '@/tests/support/routeTrips';

import { findChangedLocations, listMapStops } from '../mapStops';
import { getCountryCentroid } from '../tripCoordinate';

describe('listMapStops', () => {
  it.each([
    ['without a pin', AT_SEA, [1, 3]],
    ['with a pin', { ...AT_SEA, lat: 55, lng: 3 }, [1, 2, 3]],
  ])('numbers the stops around one at sea %s', (_description, seaStop, expectedNumbers) => {
    const stops = listMapStops([createRouteTrip([AMSTERDAM, seaStop, BERLIN])]);

    expect(stops.map(({ stopNumber }) => stopNumber)).toEqual(expectedNumbers);
  });

  it('puts a stop with no pin on the centroid of its own country', () => {
    const stops = listMapStops([createRouteTrip([AMSTERDAM, { ...BERLIN, lat: null, lng: null }])]);

    expect(stops[1].coordinate).toEqual(getCountryCentroid('DE'));
  });
});

describe('findChangedLocations', () => {
  const trip = createRouteTrip([AMSTERDAM, BERLIN]);

  it.each([
    ['an added stop', [AMSTERDAM, BERLIN, PRAGUE], ['CZ']],
    ['a moved pin', [AMSTERDAM, { ...BERLIN, lng: 10 }], ['DE']],
    ['nothing for a renamed stop', [AMSTERDAM, { ...BERLIN, location: 'Mitte' }], []],
    ['nothing for a removed stop', [BERLIN], []],
  ])('returns %s', (_description, editedStops, expectedCodes) => {
    const editedTrip = { ...createRouteTrip(editedStops), id: trip.id };

    const locations = findChangedLocations(listMapStops([editedTrip]), listMapStops([trip]));

    expect(locations.map(({ countryCode }) => countryCode)).toEqual(expectedCodes);
  });
});
