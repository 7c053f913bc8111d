import { addDays } from '@/lib/dates/calendarDate';
import { getLockScreenText } from '@/lib/widgets/lockScreenText';
import { getWidgetContent } from '@/lib/widgets/widgetContent';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';
import { createWidgetHost } from '@/tests/support/widgetHost.ios';
import { publishTrips } from '@/tests/support/widgets';

let host;
beforeEach(() => {
  host = createWidgetHost();
});

async function readTexts(widgetFamily) {
  return (await host.readWidget({ widgetFamily })).texts;
}

describe.each([
  { name: 'a trip tomorrow', dayOffsets: [1, 1], elapsedDays: 0 },
  { name: 'a one-day trip', dayOffsets: [1, 1], elapsedDays: 1 },
  { name: 'a last day', dayOffsets: [3, 9], elapsedDays: 9 },
  { name: 'a trip next year', dayOffsets: [330, 340], elapsedDays: 0 },
  { name: 'that trip after New Year', dayOffsets: [330, 340], elapsedDays: 300 },
  { name: 'a trip across New Year', dayOffsets: [280, 295], elapsedDays: 290 },
  { name: 'a five-digit countdown', dayOffsets: [12_345, 12_350], elapsedDays: 0 },
  { name: 'a four-digit trip day', dayOffsets: [-1200, 2000], elapsedDays: 5 },
])('the contract with the app for $name', ({ dayOffsets, elapsedDays }) => {
  let content;
  beforeEach(async () => {
    const snapshots = await publishTrips(host, [
      createTestTrip(createRelativeDates(...dayOffsets)),
    ]);
    const today = addDays(TODAY, elapsedDays);
    jest.setSystemTime(new Date(`${today}T20:00:00`));
    content = getWidgetContent(snapshots, today);
  });

  it('holds for the medium widget', async () => {
    const { accessibilityLabel, nodes, texts } = await host.readWidget({ size: 'medium' });
    const progress = nodes.find(({ type }) => type === 'ProgressView')?.props.value ?? 0;

    expect(content).toMatchObject({
      dateText: texts[3],
      valueText: texts[4],
      accessibilityLabel,
      progress,
    });
  });

  it('holds for the lock screen widgets', async () => {
    expect({
      inline: (await readTexts('accessoryInline')).join(),
      circular: await readTexts('accessoryCircular'),
      rectangular: await readTexts('accessoryRectangular'),
    }).toEqual(getLockScreenText(content));
  });
});
