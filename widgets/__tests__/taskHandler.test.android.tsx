import { COLORS } from '@/lib/theme/colors';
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
  it('is redrawn by a publish, without waiting for the task', () => {
    expect(host.getDrawnWidget().texts).toContain('Day 3/7');
  });

  it.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
    'is drawn on %s',
    async (widgetAction) => {
      expect((await host.readWidget({ widgetAction })).texts).toContain('Day 3/7');
    },
  );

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
