import { createRelativeDates, createTestTrip } from '@/tests/support/trips';
import { createWidgetHost } from '@/tests/support/widgetHost';
import { publishTrips } from '@/tests/support/widgets';

const LAST_TRIP = createTestTrip({ emoji: '🦙', ...createRelativeDates(-230, -214) });

let host;
beforeEach(() => {
  host = createWidgetHost();
});

function readLastTrip() {
  return host.readWidget({ widgetName: 'LastTrip' });
}

describe('the Last trip widget', () => {
  it.each([
    ['a trip that started later and ended earlier', createRelativeDates(-220, -218)],
    ['a trip that ends today', createRelativeDates(-3, 0)],
  ])('counts from the trip that ended last, not from %s', async (_, otherDates) => {
    await publishTrips(host, [createTestTrip(otherDates), LAST_TRIP]);

    expect((await readLastTrip()).texts).toEqual(['🦙', '214', 'days ago']);
  });

  it('links to its trip', async () => {
    await publishTrips(host, [LAST_TRIP]);

    expect((await readLastTrip()).url).toBe(`daybound:///trip/${LAST_TRIP.id}`);
  });

  it('offers the editor on past dates when no trip has ended', async () => {
    await publishTrips(host, [createTestTrip(createRelativeDates(5))]);

    expect(await readLastTrip()).toMatchObject({
      texts: ['Add a past trip'],
      url: 'daybound:///new-trip?when=past',
    });
  });
});
