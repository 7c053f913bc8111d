import { createTestTrip } from '@/tests/support/trips';
import { createCruise, createStop } from '@/tests/support/tripsWithStops';

import { describeRoute, formatRouteWithFlags, getStopProgress } from '../stopText';

function createTripFromParis(countryCodes) {
  const additionalStops = countryCodes.map((code) => createStop(code, '', '2027-04-02'));
  return createTestTrip({ countryCode: 'FR', location: 'Paris', additionalStops });
}

it.each([
  [[], '🇫🇷 Paris, France'],
  [['FR', 'FR'], '🇫🇷 3 stops in France'],
  [[null], '🇫🇷 Paris, France'],
  [['CH', 'FR'], '🇫🇷 🇨🇭 2\u00A0countries'],
  [['CH', 'IT', 'AT', 'CZ', 'DE', 'NL'], '🇫🇷 🇨🇭 🇮🇹 🇦🇹 🇨🇿 🇩🇪 7\u00A0countries'],
])('formatRouteWithFlags for Paris and then %j is "%s"', (countryCodes, expected) => {
  expect(formatRouteWithFlags(createTripFromParis(countryCodes))).toBe(expected);
});

it.each([
  [[], 'Paris, France'],
  [['CH', 'IT'], 'France, Switzerland and Italy'],
  [['CH', 'IT', 'AT', 'CZ', 'DE', 'NL'], '7\u00A0countries'],
])('describeRoute for Paris and then %j is "%s"', (countryCodes, expected) => {
  expect(describeRoute(createTripFromParis(countryCodes))).toBe(expected);
});

it('getStopProgress names the port on the day that the ship leaves it', () => {
  const cruise = { ...createCruise(), additionalStops: [createStop(null, '', '2027-05-01')] };

  expect(getStopProgress(cruise, '2027-05-01').text).toBe('🇪🇸 In Barcelona · Sailing today');
});
