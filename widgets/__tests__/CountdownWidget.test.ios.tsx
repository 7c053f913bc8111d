import { addDays } from '@/lib/dates/calendarDate';
import { COLORS } from '@/lib/theme/colors';
import { getLockScreenText } from '@/lib/widgets/lockScreenText';
import { getWidgetContent, getWidgetUrl } from '@/lib/widgets/widgetContent';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';
import { createWidgetHost, findModifier } from '@/tests/support/widgetHost.ios';
import { publishTrips } from '@/tests/support/widgets';

const LOCK_SCREEN_FAMILIES = ['accessoryInline', 'accessoryCircular', 'accessoryRectangular'];
const FAMILIES = ['systemSmall', 'systemMedium', ...LOCK_SCREEN_FAMILIES];

/** From DynamicView.swift in expo-widgets, which renders any type outside its list as nothing. */
const CONTAINER_TYPES = ['HStackView', 'VStackView', 'ZStackView'];
const LEAF_TYPES = [
  'AccessoryWidgetBackgroundView',
  'GaugeView',
  'ImageView',
  'ProgressView',
  'SpacerView',
  'TextView',
];

const UPCOMING_TRIP = createTestTrip({
  title: 'Sakura',
  emoji: '🌸',
  ...createRelativeDates(12, 20),
});
const ONGOING_TRIP = { ...UPCOMING_TRIP, ...createRelativeDates(-2, 4) };
const TRIPS_BY_STATE = { upcoming: [UPCOMING_TRIP], ongoing: [ONGOING_TRIP], empty: [] };

let host;
beforeEach(() => {
  host = createWidgetHost();
});

async function readTexts(widgetFamily) {
  return (await host.readWidget({ widgetFamily })).texts;
}

async function listModifiers(type, environment) {
  const { nodes } = await host.readWidget(environment);
  return nodes.flatMap((node) => findModifier(node, type) ?? []);
}

describe('the lock screen widgets', () => {
  it.each([
    ['accessoryInline', 'upcoming', ['✈ 12 days']],
    ['accessoryInline', 'ongoing', ['✈ Day 3/7']],
    ['accessoryCircular', 'upcoming', ['12', 'DAYS']],
    ['accessoryCircular', 'ongoing', ['DAY', '3/7']],
    ['accessoryRectangular', 'upcoming', ['Next trip', '12 days to go']],
    ['accessoryRectangular', 'ongoing', ['Travelling now', 'Day 3/7']],
  ])('%s shows only the count of an %s trip', async (widgetFamily, state, expectedTexts) => {
    await publishTrips(host, TRIPS_BY_STATE[state]);

    expect(await readTexts(widgetFamily)).toEqual(expectedTexts);
  });

  it.each(LOCK_SCREEN_FAMILIES)('%s announces no title or dates', async (widgetFamily) => {
    await publishTrips(host, [UPCOMING_TRIP]);

    expect((await host.readWidget({ widgetFamily })).accessibilityLabel).toBe('12 days to go');
  });
});

describe.each(FAMILIES)('%s', (widgetFamily) => {
  it('offers to add a trip when its props are empty', async () => {
    const { texts, url } = await host.readWidget({ widgetFamily });

    expect(texts.join(' ')).toContain('Add a trip');
    expect(url).toBe(getWidgetUrl());
  });

  describe.each(Object.keys(TRIPS_BY_STATE))('when %s', (state) => {
    beforeEach(() => publishTrips(host, TRIPS_BY_STATE[state]));

    it('uses only views that the extension renders', async () => {
      const { nodes } = await host.readWidget({ widgetFamily });

      for (const { type, props } of nodes) {
        const hasChildren = [props.children].flat().some(Boolean);
        expect(hasChildren ? CONTAINER_TYPES : LEAF_TYPES).toContain(type);
      }
    });

    it.each(['accented', 'vibrant'])(
      'sets no foreground colour in %s mode',
      async (widgetRenderingMode) => {
        const modifiers = await listModifiers('foregroundStyle', {
          widgetFamily,
          widgetRenderingMode,
        });

        expect(new Set(modifiers.map(({ style }) => style.hierarchical))).toEqual(
          new Set(['primary']),
        );
      },
    );
  });
});

describe('the home screen widgets', () => {
  it('keeps the detail of an emoji when tinted', async () => {
    await publishTrips(host, [UPCOMING_TRIP]);

    expect(
      await listModifiers('luminanceToAlpha', { widgetRenderingMode: 'accented' }),
    ).toHaveLength(1);
  });

  it('draws its own background only on iOS 16, which has no content margins', async () => {
    await publishTrips(host, [UPCOMING_TRIP]);

    expect(await listModifiers('background', { widgetContentMargins: undefined })).toHaveLength(1);
    expect(await listModifiers('background')).toHaveLength(0);
  });

  it('draws the add icon in the primary colour', async () => {
    const modifiers = await listModifiers('foregroundStyle');

    expect(modifiers.at(-1).style.color).toBe(COLORS.light.primary);
  });
});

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
      figure: texts[4],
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
