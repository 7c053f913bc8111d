import { createRelativeDates, createTestTrip } from '@/tests/support/trips';
import { createWidgetHost } from '@/tests/support/widgetHost.ios';
import { publishTrips } from '@/tests/support/widgets';

const TRIP = createTestTrip({ title: 'Sakura', ...createRelativeDates(13, 22) });

let host;
beforeEach(() => {
  host = createWidgetHost();
});

describe('the iOS publisher', () => {
  it('leaves the layout that an earlier version stored until the first publish', async () => {
    expect(await host.readStoredText()).toBe('[]');
  });

  it.each([
    [0, 'an edit that no widget shows', { notes: 'Pack light' }, '2027-03-20T20:00:00Z'],
    [3, 'an edit of the title', { title: 'Hanami' }, '2027-03-20T20:00:00Z'],
    [3, 'midnight', {}, '2027-03-21T00:00:00Z'],
  ])('stores %i timelines after %s', async (timelineCount, _, changes, now) => {
    await publishTrips(host, [TRIP]);
    host.storeEntries.mockClear();

    await publishTrips(host, [{ ...TRIP, ...changes }], { now });

    expect(host.storeEntries).toHaveBeenCalledTimes(timelineCount);
  });

  it('stores the previous snapshots again after a failed publish', async () => {
    await publishTrips(host, []);
    host.storeEntries.mockImplementationOnce(() => {
      throw new Error('updateTimeline failed');
    });
    await expect(publishTrips(host, [TRIP])).rejects.toThrow('updateTimeline failed');
    host.storeEntries.mockClear();

    await publishTrips(host, []);

    expect(host.storeEntries).toHaveBeenCalledTimes(3);
  });
});
