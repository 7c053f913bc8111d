import { countBy, range } from 'es-toolkit';

import { addDays } from '@/lib/dates/calendarDate';
import { setTimeZone, TEST_TIME_ZONES } from '@/tests/support/timeZone';
import { createRelativeDates, createTestTrip, NOW, TODAY } from '@/tests/support/trips';
import { buildTestSnapshots } from '@/tests/support/widgets';

import { buildWidgetTimeline } from '../widgetTimeline';

const DAILY_TRIPS = range(300).map((dayOffset) => createTestTrip(createRelativeDates(dayOffset)));

function buildTimeline(trips, now = NOW) {
  return buildWidgetTimeline(buildTestSnapshots(trips, { now }), new Date(now));
}

function getUtcDate({ date }) {
  return date.toISOString().slice(0, 10);
}

describe('buildWidgetTimeline', () => {
  it('has one empty entry without trips', () => {
    expect(buildTimeline([])).toEqual([{ date: new Date(NOW), props: { snapshots: [] } }]);
  });

  it.each(TEST_TIME_ZONES)('has an entry now and at the next 199 midnights in %s', (timeZone) => {
    setTimeZone(timeZone);
    const now = new Date(`${TODAY}T12:00:00`);
    const midnights = range(1, 200).map(
      (dayOffset) => new Date(`${addDays(TODAY, dayOffset)}T00:00:00`),
    );

    const timeline = buildTimeline([createTestTrip(createRelativeDates(300))], now);

    expect(timeline.map(({ date }) => date)).toEqual([now, ...midnights]);
  });

  it('has eight entries on each of the next seven trip days', () => {
    const trips = [
      createTestTrip(createRelativeDates(2, 4)),
      createTestTrip(createRelativeDates(6, 11)),
    ];

    const entryCounts = Object.values(countBy(buildTimeline(trips), getUtcDate));

    expect(entryCounts).toEqual([1, 1, 8, 8, 8, 1, 8, 8, 8, 8, 1, 1, 1]);
  });

  it('has at most 200 entries when a trip day crosses the limit', () => {
    expect(buildTimeline([createTestTrip(createRelativeDates(197, 210))])).toHaveLength(200);
  });

  it('gives an entry only the snapshots within a day of it', () => {
    const entry = buildTimeline(DAILY_TRIPS).find(
      (candidate) => getUtcDate(candidate) === '2027-05-10',
    );

    expect(entry.props.snapshots.map(({ startDate }) => startDate)).toEqual([
      '2027-05-09',
      '2027-05-10',
      '2027-05-11',
    ]);
  });

  it('gives the last entry the remaining snapshots, up to 50', () => {
    expect(buildTimeline(DAILY_TRIPS).at(-1).props.snapshots).toHaveLength(50);
  });

  it('holds no null or undefined value, which UserDefaults rejects', () => {
    const json = JSON.stringify(buildTimeline(DAILY_TRIPS), (_, value) => value ?? null);

    expect(json).not.toContain('null');
  });
});
