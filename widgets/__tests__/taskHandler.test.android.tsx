import { range } from 'es-toolkit';

import { COLORS } from '@/lib/theme/colors';
import { setTimeZone } from '@/tests/support/timeZone';
import { createRelativeDates, createTestTrip } from '@/tests/support/trips';
import { createWidgetHost } from '@/tests/support/widgetHost.android';
import { publishTrips } from '@/tests/support/widgets';

const TRIP = createTestTrip({ title: 'Amalfi', ...createRelativeDates(-2, 4) });

let host;
beforeEach(async () => {
  host = createWidgetHost();
  await publishTrips(host, [TRIP]);
});

describe('the Android widget', () => {
  it.each(['TripCountdown', 'ComingUp', 'LastTrip'])(
    '%s is redrawn by a publish',
    async (widgetName) => {
      await host.placeWidget({ widgetName });

      await publishTrips(
        host,
        [-9, 9].map((dayOffset) => createTestTrip(createRelativeDates(dayOffset))),
      );

      expect((await host.readWidget({ widgetName })).texts).toContain('9');
    },
  );

  it.each(['WIDGET_UPDATE', 'WIDGET_RESIZED'])('is redrawn on %s', async (widgetAction) => {
    const widgetInfo = await host.placeWidget();

    await host.runTask(widgetAction, { ...widgetInfo, width: 340 });

    expect((await host.readWidget()).texts).toContain('Amalfi');
  });

  it('sets an alarm for the next local midnight', async () => {
    setTimeZone('Asia/Kathmandu');

    await host.placeWidget();

    expect(host.listAlarms()).toEqual(['2027-03-21T18:15:00.000Z']);
  });

  it('sets an alarm for a departure later today', async () => {
    await publishTrips(host, [{ ...TRIP, ...createRelativeDates(0, 4), departureTime: '21:15' }]);

    await host.placeWidget();

    expect(host.listAlarms()).toEqual(['2027-03-20T21:15:00.000Z']);
  });

  it('sets no alarm while no widget is placed', () => {
    expect(host.listAlarms()).toEqual([]);
  });

  it.each([
    [110, 2],
    [220, 4],
    [700, 7],
  ])('fits a list of height %i with %i rows', async (height, rowCount) => {
    await publishTrips(
      host,
      range(9).map((dayOffset) => createTestTrip(createRelativeDates(dayOffset))),
    );

    expect((await host.readWidget({ widgetName: 'ComingUp', height })).rows).toHaveLength(rowCount);
  });

  it('shows "Add a trip" before the first publish', async () => {
    expect((await createWidgetHost().readWidget()).texts).toEqual(['Add a trip']);
  });

  it('switches to the medium layout at a width of 240', async () => {
    expect((await host.readWidget({ width: 239 })).texts).not.toContain('Amalfi');
    expect((await host.readWidget({ width: 240 })).texts).toContain('Amalfi');
  });

  it('divides the progress bar by the fraction of the trip that has begun', async () => {
    const { nodes } = await host.readWidget();

    expect(nodes.slice(-2).map(({ props }) => props.weight)).toEqual([43, 57]);
  });

  it('shows "Add a trip" when the stored snapshots are corrupt', async () => {
    await host.services.storage.multiSet([['daybound:widgetSnapshots', '{"snapshots']]);

    expect((await host.readWidget()).texts).toContain('Add a trip');
  });

  it.each(['light', 'dark'])('draws "Add a trip" in the %s label colour', async (colorScheme) => {
    await publishTrips(host, []);

    const { nodes } = await host.readWidget({ colorScheme });

    expect(nodes.at(-1).props).toMatchObject({
      text: 'Add a trip',
      color: COLORS[colorScheme].label,
    });
  });

  it('leaves no storage key after an empty publish', async () => {
    await publishTrips(host, []);

    expect(await host.services.storage.getAllKeys()).toEqual([]);
  });
});
