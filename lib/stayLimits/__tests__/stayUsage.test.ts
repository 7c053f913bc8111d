import { searchDestinations } from '@/lib/destinations/searchDestinations';
import { stayLimitSchema } from '@/lib/settings/stayLimit';
import {
  createRollingLimit,
  createYearlyLimit,
  LISBON_TRIP,
  OVERSTAY_TRIPS,
  SPAIN_TRIP,
} from '@/tests/support/stayLimits';
import { createCountryTrip, TODAY } from '@/tests/support/trips';
import { createTripWithStops } from '@/tests/support/tripsWithStops';

import { SCHENGEN_LIMIT } from '../presets';
import { computeStayUsage } from '../stayUsage';

function countSchengenDays(trips, today = TODAY) {
  return computeStayUsage(trips, SCHENGEN_LIMIT, today).usedDayCount;
}

describe('Schengen stays on 1 January 2024 and from 1 June to 20 September', () => {
  const trips = [
    createCountryTrip('FR', '2024-01-01'),
    createCountryTrip('FR', '2024-06-01', '2024-09-20'),
  ];

  it.each([
    [15, '2024-06-14'],
    [90, '2024-08-29'],
  ])('use %i days on %s', (expectedDayCount, today) => {
    expect(countSchengenDays(trips, today)).toBe(expectedDayCount);
  });

  it.each([
    ['before the stay', '2024-05-01', '2024-08-30'],
    ['during the stay', '2024-06-14', '2024-08-30'],
    ['during the overstay', '2024-09-05', '2024-09-05'],
    ['after the overstay', '2024-09-21', null],
  ])('have, %s on %s, the firstBreachDate %s', (_, today, expectedDate) => {
    expect(computeStayUsage(trips, SCHENGEN_LIMIT, today).firstBreachDate).toBe(expectedDate);
  });
});

describe('SCHENGEN_LIMIT', () => {
  it('is a valid stored limit', () => {
    expect(stayLimitSchema.parse(SCHENGEN_LIMIT)).toEqual(SCHENGEN_LIMIT);
  });

  it.each([
    ['HR', '2022-12-27', '2023-01-05', 5],
    ['RO', '2024-03-20', '2024-03-30', 0],
    ['BG', '2024-03-20', '2024-03-31', 1],
    ['GI', '2026-07-10', '2026-07-16', 2],
  ])('counts %s from %s to %s as %i days', (countryCode, startDate, endDate, expectedDayCount) => {
    expect(countSchengenDays([createCountryTrip(countryCode, startDate, endDate)], endDate)).toBe(
      expectedDayCount,
    );
  });

  it('counts France and Spain on one day as 1 day', () => {
    expect(
      countSchengenDays([createCountryTrip('FR', TODAY), createCountryTrip('ES', TODAY)]),
    ).toBe(1);
  });

  it.each([
    ['Dublin', 0],
    ['Paphos', 0],
    ['Martinique', 0],
    ['Svalbard', 0],
    ['Nuuk', 0],
    ['Aruba', 0],
    ['Canary Islands', 1],
    ['Madeira', 1],
    ['Mariehamn', 1],
    ['Monaco', 1],
  ])('counts a day in the destination %s as %i', (name, expectedDayCount) => {
    const [{ countryCode }] = searchDestinations(name);

    expect(countSchengenDays([createCountryTrip(countryCode, TODAY)])).toBe(expectedDayCount);
  });

  it('does not count a whole day at sea', () => {
    const cruise = createTripWithStops(
      [
        ['ES', '2027-03-01'],
        [null, '2027-03-01'],
        ['IT', '2027-03-03'],
      ],
      '2027-03-03',
    );

    expect(countSchengenDays([cruise])).toBe(2);
  });

  it('counts the arrival and departure days of a stop in a trip that starts elsewhere', () => {
    const trip = createTripWithStops(
      [
        ['GB', '2027-03-01'],
        ['FR', '2027-03-04'],
        ['GB', '2027-03-06'],
      ],
      '2027-03-10',
    );

    expect(countSchengenDays([trip])).toBe(3);
  });

  it('counts a trip to a member whose pin is outside the area', () => {
    expect(countSchengenDays([{ ...createCountryTrip('NO', TODAY), lat: 78.22, lng: 15.65 }])).toBe(
      1,
    );
  });

  it.each([
    ['2024-06-28', 1],
    ['2024-06-29', 0],
  ])('on %s counts 1 January of that leap year as %i', (today, expectedDayCount) => {
    expect(countSchengenDays([createCountryTrip('FR', '2024-01-01')], today)).toBe(
      expectedDayCount,
    );
  });
});

describe('computeStayUsage', () => {
  const limitWithoutLisbon = { ...SCHENGEN_LIMIT, excludedTripIds: [LISBON_TRIP.id] };

  it('ignores an excluded trip', () => {
    expect(computeStayUsage(OVERSTAY_TRIPS, limitWithoutLisbon, TODAY)).toMatchObject({
      usedDayCount: 25,
      firstBreachDate: null,
    });
  });

  it('counts a trip that overlaps an excluded trip', () => {
    const trips = [LISBON_TRIP, createCountryTrip('ES', '2027-02-10', '2027-02-12')];

    expect(computeStayUsage(trips, limitWithoutLisbon, TODAY).usedDayCount).toBe(3);
  });

  it('attributes a breach to the overlapping trip that arrived first', () => {
    const trips = [createCountryTrip('PT', '2027-05-06', '2027-05-20'), ...OVERSTAY_TRIPS];

    expect(computeStayUsage(trips, SCHENGEN_LIMIT, TODAY).firstBreachTrip).toBe(SPAIN_TRIP);
  });

  it.each([
    ['2027-04-05', 36],
    ['2027-04-06', 1],
  ])('on %s counts %i days of a stay across a reset on 6 April', (today, expectedDayCount) => {
    const trips = [createCountryTrip('TH', '2027-03-01', '2027-05-01')];

    expect(computeStayUsage(trips, createYearlyLimit(182, '04-06'), today).usedDayCount).toBe(
      expectedDayCount,
    );
  });

  it('finds no breach of a limit that equals its window', () => {
    const trips = [createCountryTrip('TH', '2027-01-01', '2030-01-01')];

    expect(computeStayUsage(trips, createRollingLimit(30, 30), TODAY).firstBreachDate).toBeNull();
  });
});
