import { range } from 'es-toolkit';

import { addDays } from '@/lib/dates/calendarDate';
import { TRIP_LIMITS } from '@/lib/trips/trip';
import { setTimeZone } from '@/tests/support/timeZone';
import { createRelativeDates, createTestTrip, NOW, TODAY } from '@/tests/support/trips';
import { buildTestSnapshots } from '@/tests/support/widgets';

import { getPublishedSpan } from '../widgetDays';
import { buildWidgetTimelines, getWidgetState } from '../widgetTimeline';

const USER_DEFAULTS_MAX_BYTES = 4 * 1024 * 1024;

function buildTimelines(trips) {
  return buildWidgetTimelines(buildTestSnapshots(trips), getPublishedSpan(TODAY));
}

function listLocalTimes(timeline) {
  return timeline.map(({ localTime }) => localTime);
}

describe('buildWidgetTimelines', () => {
  it('has one empty entry and the expired entry without trips', () => {
    const types = buildTimelines([]).TripCountdown.map(({ content }) => content.type);

    expect(types).toEqual(['empty', 'expired']);
  });

  it('has an entry at each midnight from two days ago', () => {
    const midnights = range(-2, 421).map((dayOffset) => `${addDays(TODAY, dayOffset)}T00:00`);

    const { TripCountdown } = buildTimelines([createTestTrip(createRelativeDates(500))]);

    expect(listLocalTimes(TripCountdown)).toEqual(midnights);
  });

  it('has one entry for each distinct departure time, in order', () => {
    const trips = ['18:00', '06:40', '18:00', '00:00'].map((departureTime) =>
      createTestTrip({ ...createRelativeDates(1), departureTime }),
    );

    const localTimes = listLocalTimes(buildTimelines(trips).ComingUp);

    expect(localTimes.filter((localTime) => localTime.startsWith('2027-03-21'))).toEqual([
      '2027-03-21T00:00',
      '2027-03-21T06:40',
      '2027-03-21T18:00',
    ]);
  });

  it('fits in UserDefaults when every row of every day has the longest title', () => {
    const title = '🌸'.repeat(TRIP_LIMITS.titleLength);
    const trips = [-900, ...range(1500, 1507)].map((dayOffset) =>
      createTestTrip({ title, ...createRelativeDates(dayOffset, dayOffset + 400) }),
    );

    const byteCount = Buffer.byteLength(JSON.stringify(buildTimelines(trips)));

    expect(byteCount).toBeLessThan(USER_DEFAULTS_MAX_BYTES);
  });
});

describe('getWidgetState', () => {
  function getCountdownState(fields, now) {
    const snapshots = buildTestSnapshots([createTestTrip(fields)]);
    return getWidgetState('TripCountdown', snapshots, new Date(now));
  }

  it.each([
    [[12_345, 12_350], '12,345'],
    [[-1200, 2000], 'Day 1,201/3,201'],
  ])('groups the thousands for day offsets %j', (dayOffsets, expectedText) => {
    const { content } = getCountdownState(createRelativeDates(...dayOffsets), NOW);

    expect(content.count.valueText).toBe(expectedText);
  });

  describe('for a departure at 01:30 in London', () => {
    beforeEach(() => setTimeZone('Europe/London'));
    const createFields = (date) => ({ startDate: date, endDate: date, departureTime: '01:30' });

    it('changes at the end of the hour that the clocks skip', () => {
      const { nextChange } = getCountdownState(createFields('2027-03-28'), '2027-03-28T00:30:00Z');

      expect(nextChange).toEqual(new Date('2027-03-28T01:00:00Z'));
    });

    it('stays departed in the hour that the clocks repeat', () => {
      const { content } = getCountdownState(createFields('2027-10-31'), '2027-10-31T01:10:00Z');

      expect(content.count.valueText).toBe('Day 1/1');
    });
  });
});
