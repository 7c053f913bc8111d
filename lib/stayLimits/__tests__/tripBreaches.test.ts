import {
  ALPS_TRIP,
  createYearlyLimit,
  LISBON_TRIP,
  OVERSTAY_TRIPS,
  SPAIN_TRIP,
} from '@/tests/support/stayLimits';
import { createCountryTrip, TODAY } from '@/tests/support/trips';
import { createTripWithStops } from '@/tests/support/tripsWithStops';

import { describeTripBreaches } from '../breachText';
import { SCHENGEN_LIMIT } from '../presets';
import { findTripBreaches } from '../tripBreaches';

const ROME_TRIP = { ...createCountryTrip('IT', '2027-05-20', '2027-05-29'), title: 'Rome' };

function getWarning(trip, { trips = OVERSTAY_TRIPS, limit = SCHENGEN_LIMIT, today = TODAY } = {}) {
  const message = describeTripBreaches(
    'This trip',
    findTripBreaches(trip, trips, limit, today),
    today,
  );
  return message && `${message.title}. ${message.description}`.replaceAll('\u00A0', ' ');
}

describe('the warning for a trip', () => {
  it.each([
    ['2027-03-20', 'This trip goes over by 8 days. Leave by 5 May to stay within the limit.'],
    ['2027-05-05', 'This trip goes over by 8 days. Leave by 5 May to stay within the limit.'],
    ['2027-05-08', 'This trip goes over by 8 days. The last permitted day was 5 May.'],
    ['2029-01-01', 'This trip went over by 8 days. The last permitted day was 5 May 2027.'],
  ])('on %s is "%s"', (today, expectedWarning) => {
    expect(getWarning(SPAIN_TRIP, { today })).toBe(expectedWarning);
  });

  it.each([
    ['ends on the last permitted day', { endDate: '2027-05-05' }],
    ['is in another country', { countryCode: 'MA' }],
    ['has no country', { countryCode: '' }],
    ['ends before it starts', { startDate: '2027-06-01' }],
  ])('is absent for an unsaved version that %s', (_, changes) => {
    expect(getWarning({ ...SPAIN_TRIP, ...changes })).toBeNull();
  });

  it('is absent for an excluded trip', () => {
    expect(
      getWarning(SPAIN_TRIP, { limit: { ...SCHENGEN_LIMIT, excludedTripIds: [SPAIN_TRIP.id] } }),
    ).toBeNull();
  });

  it('is absent for a trip outside the window of a later breach', () => {
    expect(getWarning(createCountryTrip('FR', '2026-10-01', '2026-10-03'))).toBeNull();
  });

  it.each([
    ['2027-03-20', 'No days are left on arrival, 20 May. The earliest you can enter is 16 Jun.'],
    ['2027-05-20', 'No days are left on arrival, 20 May. The earliest you can enter is 16 Jun.'],
    ['2027-05-21', 'No days were left on arrival, 20 May.'],
  ])('on %s describes a breach on the first day as "%s"', (today, expectedDescription) => {
    expect(getWarning(ROME_TRIP, { today })).toBe(
      `This trip goes over by 10 days. ${expectedDescription}`,
    );
  });

  it('names an overlapping trip that must also be shortened', () => {
    expect(getWarning(createCountryTrip('PT', '2027-05-03', '2027-05-07'))).toBe(
      'This trip goes over by 2 days. Leave by 5 May to stay within the limit. Spring in Spain also runs past that date.',
    );
  });

  it.each([
    ['2027-05-20', /Leave by 5 May.* Coming back as planned still goes over on 20 May\.$/],
    ['2027-06-08', /Leave by 5 May to stay within the limit\.$/],
  ])('with a re-entry on %s matches %s', (reentryDate, expectedPattern) => {
    const stops = [
      ['ES', '2027-04-01'],
      ['MA', '2027-05-13'],
      ['ES', reentryDate],
    ];

    expect(
      getWarning(createTripWithStops(stops, '2027-06-12'), { trips: [ALPS_TRIP, LISBON_TRIP] }),
    ).toMatch(expectedPattern);
  });

  it('states that the date to leave by for a later trip excludes a planned re-entry', () => {
    const stops = [
      ['ES', '2027-04-01'],
      ['MA', '2027-04-27'],
      ['ES', '2027-05-03'],
    ];
    const trips = [ALPS_TRIP, LISBON_TRIP, ROME_TRIP];

    expect(getWarning(createTripWithStops(stops, '2027-05-05'), { trips })).toBe(
      'This trip pushes Rome over by 5 days. Leave by 25 Apr to avoid that. That assumes you don’t come back on this trip.',
    );
  });

  it('names the later trip that determines the date to leave by', () => {
    const berlinTrip = { ...createCountryTrip('DE', '2027-06-01', '2027-06-03'), title: 'Berlin' };
    const trips = [ALPS_TRIP, LISBON_TRIP, ROME_TRIP, berlinTrip];

    expect(getWarning({ ...SPAIN_TRIP, endDate: '2027-04-30' }, { trips })).toBe(
      'This trip pushes Berlin over by 3 days. Leave by 22 Apr to avoid that.',
    );
  });

  it('names a later trip that it causes to exceed the limit', () => {
    const trips = [ALPS_TRIP, LISBON_TRIP, ROME_TRIP];

    expect(getWarning({ ...SPAIN_TRIP, endDate: '2027-04-30' }, { trips })).toBe(
      'This trip pushes Rome over by 5 days. Leave by 25 Apr to avoid that.',
    );
  });

  it('gives both dates if its own last permitted day is too late for a later trip', () => {
    expect(getWarning(SPAIN_TRIP, { trips: [...OVERSTAY_TRIPS, ROME_TRIP] })).toBe(
      'This trip goes over by 8 days. Leave by 5 May to stay within the limit. To save days for Rome, leave by 25 Apr.',
    );
  });

  it('reports that it extends an existing breach', () => {
    expect(getWarning(createCountryTrip('BE', '2027-03-25', '2027-03-26'))).toBe(
      'This trip pushes Spring in Spain further over. That trip’s last permitted day becomes 3 May.',
    );
  });

  it('suggests no end date that has passed', () => {
    expect(getWarning(LISBON_TRIP)).toBe(
      'This trip pushes Spring in Spain over by 8 days. That trip’s last permitted day becomes 5 May.',
    );
  });

  it('describes the next breach of a stay that also exceeded the previous year’s limit', () => {
    const trip = createCountryTrip('TH', '2026-01-01', '2027-07-03');

    expect(getWarning(trip, { limit: createYearlyLimit(182) })).toBe(
      'This trip goes over by 2 days. Leave by 1 Jul to stay within the limit.',
    );
  });
});
