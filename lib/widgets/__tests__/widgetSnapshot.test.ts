import { range } from 'es-toolkit';

import { createRelativeDates, createTestTrip, NOW } from '@/tests/support/trips';
import { createRelativeStop } from '@/tests/support/tripsWithStops';
import { buildTestSnapshots } from '@/tests/support/widgets';

const COMPLETED_TRIP = createTestTrip({ title: 'Completed', ...createRelativeDates(-20, -10) });
const ONGOING_TRIP = createTestTrip({ title: 'Ongoing', ...createRelativeDates(-5, 5) });
const NEXT_TRIP = createTestTrip({ title: 'Next', ...createRelativeDates(10, 15) });
const LATER_TRIP = createTestTrip({ title: 'Later', ...createRelativeDates(30, 35) });
const TRIPS = [LATER_TRIP, COMPLETED_TRIP, NEXT_TRIP, ONGOING_TRIP];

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
      departureTime: '06:40',
      additionalStops: [{ ...createRelativeStop('KR', 12), location: 'Busan', lat: 35, lng: 129 }],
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
        departureTime: '06:40',
        additionalStops: [{ flag: '🇰🇷', startDate: '2027-04-01' }],
        isPinned: false,
      },
    ]);
  });

  it('holds each trip that is not completed once', () => {
    expect(listTitles(buildTestSnapshots([LATER_TRIP, NEXT_TRIP, ONGOING_TRIP]))).toEqual([
      'Ongoing',
      'Next',
      'Later',
    ]);
  });

  it('holds only the last of the completed trips', () => {
    const earlierTrip = createTestTrip(createRelativeDates(-40, -30));

    expect(listTitles(buildTestSnapshots([earlierTrip, COMPLETED_TRIP]))).toEqual(['Completed']);
  });

  it('marks only the pinned trip', () => {
    const snapshots = buildTestSnapshots(TRIPS, { pinnedTripId: NEXT_TRIP.id });

    expect(listTitles(snapshots.filter(({ isPinned }) => isPinned))).toEqual(['Next']);
  });

  describe('with 20 trips after the last published date', () => {
    const trips = range(600, 620).map((dayOffset) =>
      createTestTrip(createRelativeDates(dayOffset)),
    );

    it('holds only the seven that a list can show', () => {
      expect(buildTestSnapshots(trips)).toHaveLength(7);
    });

    it('also holds a later trip that is pinned', () => {
      expect(buildTestSnapshots(trips, { pinnedTripId: trips[19].id })).toHaveLength(8);
    });
  });
});
