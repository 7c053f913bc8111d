import { range } from 'es-toolkit';
import fc from 'fast-check';

import { addDays } from '@/lib/dates/calendarDate';
import { findFeaturedTrip } from '@/lib/trips/featuredTrip';
import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { createRelativeDates, createTestTrip, NOW, TODAY } from '@/tests/support/trips';
import { buildTestSnapshots } from '@/tests/support/widgets';

import { findCurrentSnapshot } from '../widgetSnapshot';

const COMPLETED_TRIP = createTestTrip({ title: 'Completed', ...createRelativeDates(-20, -10) });
const ONGOING_TRIP = createTestTrip({ title: 'Ongoing', ...createRelativeDates(-5, 5) });
const NEXT_TRIP = createTestTrip({ title: 'Next', ...createRelativeDates(10, 15) });
const LATER_TRIP = createTestTrip({ title: 'Later', ...createRelativeDates(30, 35) });
const TRIPS = [LATER_TRIP, COMPLETED_TRIP, NEXT_TRIP, ONGOING_TRIP];

/** Short date ranges, so that overlaps and ties are frequent. */
const tripArbitrary = fc
  .tuple(fc.uuid(), fc.integer({ min: -10, max: 20 }), fc.nat(12))
  .map(([id, startOffset, extraDays]) =>
    createTestTrip({ id, ...createRelativeDates(startOffset, startOffset + extraDays) }),
  );

function listTitles(snapshots) {
  return snapshots.map(({ title }) => title);
}

describe('buildWidgetSnapshots', () => {
  it('holds no notes, highlights, location or pin', () => {
    const trip = {
      ...NEXT_TRIP,
      notes: 'Key under the mat',
      highlights: ['Nara'],
      location: 'Kyoto',
      lat: 35,
      lng: 135,
    };

    expect(buildTestSnapshots([trip])).toEqual([
      {
        tripId: trip.id,
        title: 'Next',
        emoji: trip.emoji,
        flag: '🇯🇵',
        color: trip.color,
        startDate: '2027-03-30',
        endDate: '2027-04-04',
        status: 'upcoming',
        writtenAt: Date.parse(NOW),
        showFrom: '2027-03-18',
      },
    ]);
  });

  it('lists the ongoing trip, then upcoming trips by date', () => {
    expect(listTitles(buildTestSnapshots(TRIPS))).toEqual(['Ongoing', 'Next', 'Later']);
  });

  it('is empty with only completed trips', () => {
    expect(buildTestSnapshots([COMPLETED_TRIP])).toEqual([]);
  });

  it('lists a pinned trip first, then the trips after it', () => {
    const snapshots = buildTestSnapshots(TRIPS, { pinnedTripId: NEXT_TRIP.id });

    expect(listTitles(snapshots)).toEqual(['Next', 'Later']);
  });

  it.each([
    ['completed', COMPLETED_TRIP.id],
    ['deleted', createTestTrip().id],
  ])('ignores a pinned trip that is %s', (_, pinnedTripId) => {
    expect(buildTestSnapshots(TRIPS, { pinnedTripId })).toEqual(buildTestSnapshots(TRIPS));
  });

  it('returns at most 500 snapshots', () => {
    const trips = range(600).map((dayOffset) => createTestTrip(createRelativeDates(dayOffset)));

    expect(buildTestSnapshots(trips)).toHaveLength(500);
  });

  it('selects the same trip as the hero on every date', () => {
    const dates = range(-2, 35).map((dayOffset) => addDays(TODAY, dayOffset));

    fc.assert(
      fc.property(fc.array(tripArbitrary, { maxLength: 25, size: 'max' }), (trips) => {
        const snapshots = buildTestSnapshots(trips);

        expect(dates.map((date) => findCurrentSnapshot(snapshots, date)?.tripId)).toEqual(
          dates.map((date) => findFeaturedTrip(trips, date)?.id),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findCurrentSnapshot', () => {
  it('returns the first snapshot when the clock is set back before it', () => {
    expect(findCurrentSnapshot(buildTestSnapshots(TRIPS), '2027-01-01').title).toBe('Ongoing');
  });
});
