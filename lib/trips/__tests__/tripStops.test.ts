import { createTripWithStops } from '@/tests/support/tripsWithStops';

import { getCurrentStopIndex, listTripCountryCodes, listTripStops } from '../tripStops';

/** Returns a trip to the Netherlands from 10 to 20 June, with `[countryCode, dayOfMonth]` stops. */
function createJuneTrip(...stops) {
  const datedStops = stops.map(([countryCode, day]) => [countryCode, `2027-06-${day}`]);
  return createTripWithStops([['NL', '2027-06-10'], ...datedStops], '2027-06-20');
}

it.each([
  ['no additional stop', [], ['NL 10-20']],
  [
    'stops inside the trip',
    [
      ['DE', '12'],
      [null, '15'],
    ],
    ['NL 10-12', 'DE 12-15', 'null 15-20'],
  ],
  ['an arrival before the start', [['DE', '01']], ['NL 10-10', 'DE 10-20']],
  ['an arrival after the end', [['DE', '30']], ['NL 10-20', 'DE 20-20']],
  [
    'arrivals out of order',
    [
      ['DE', '15'],
      ['CZ', '12'],
    ],
    ['NL 10-15', 'DE 15-15', 'CZ 15-20'],
  ],
])('listTripStops returns the date ranges for %s', (_, stops, expected) => {
  const ranges = listTripStops(createJuneTrip(...stops)).map(
    ({ countryCode, startDate, endDate }) =>
      `${countryCode} ${startDate.slice(8)}-${endDate.slice(8)}`,
  );

  expect(ranges).toEqual(expected);
});

it.each([
  ['2027-06-01', 0],
  ['2027-06-11', 0],
  ['2027-06-12', 1],
])('getCurrentStopIndex on %s returns %i', (date, expected) => {
  expect(getCurrentStopIndex(listTripStops(createJuneTrip(['DE', '12'])), date)).toBe(expected);
});

it.each([
  ['the port on the day of the call', '2027-06-12', 1],
  ['the sea on the next day', '2027-06-13', 2],
])('getCurrentStopIndex for a one-day port call returns %s', (_name, date, expected) => {
  const stops = listTripStops(createJuneTrip(['DE', '12'], [null, '12']));

  expect(getCurrentStopIndex(stops, date)).toBe(expected);
});

it('listTripCountryCodes omits repeated countries and days at sea', () => {
  const trip = createJuneTrip([null, '11'], ['DE', '12'], ['NL', '15']);

  expect(listTripCountryCodes(trip)).toEqual(['NL', 'DE']);
});
