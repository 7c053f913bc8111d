import { addDays } from '@/lib/dates/calendarDate';
import { COLORS } from '@/lib/theme/colors';
import { getWidgetUrl } from '@/lib/widgets/widgetContent';
import { setTimeZone } from '@/tests/support/timeZone';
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

  it('fills the circular gauge by the progress of an ongoing trip', async () => {
    await publishTrips(host, [ONGOING_TRIP]);

    const { nodes } = await host.readWidget({ widgetFamily: 'accessoryCircular' });

    expect(nodes.find(({ type }) => type === 'GaugeView').props.value).toBe(3 / 7);
  });
});

describe.each(FAMILIES)('%s', (widgetFamily) => {
  it('reads "Add a trip" when its props are empty', async () => {
    expect((await readTexts(widgetFamily)).join(' ')).toContain('Add a trip');
  });

  it('links to the editor when its props are empty', async () => {
    expect((await host.readWidget({ widgetFamily })).url).toBe(getWidgetUrl());
  });

  it('links to the Trip detail of its trip', async () => {
    const [snapshot] = await publishTrips(host, [UPCOMING_TRIP]);

    expect((await host.readWidget({ widgetFamily })).url).toBe(getWidgetUrl(snapshot));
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

describe('the home screen widget', () => {
  it('keeps the detail of an emoji when tinted', async () => {
    await publishTrips(host, [UPCOMING_TRIP]);

    expect(
      await listModifiers('luminanceToAlpha', { widgetRenderingMode: 'accented' }),
    ).toHaveLength(1);
  });

  it('draws its own background on iOS 16, which reports no content margins', async () => {
    expect(await listModifiers('background', { widgetContentMargins: undefined })).toHaveLength(1);
  });

  it('leaves the background to the container from iOS 17', async () => {
    expect(await listModifiers('background')).toHaveLength(0);
  });

  it('lets a locked phone redact the medium widget', async () => {
    await publishTrips(host, [UPCOMING_TRIP]);

    const [root] = (await host.readWidget({ size: 'medium' })).nodes;

    expect(findModifier(root, 'privacySensitive')).toMatchObject({ sensitive: true });
  });

  it('draws the progress bar in white', async () => {
    await publishTrips(host, [ONGOING_TRIP]);

    expect(await listModifiers('tint')).toMatchObject([{ tint: { color: '#FFFFFF' } }]);
  });

  it('draws the add icon in the primary colour', async () => {
    const modifiers = await listModifiers('foregroundStyle');

    expect(modifiers.at(-1).style.color).toBe(COLORS.light.primary);
  });
});

it('shows the local day after a reload between two entries', async () => {
  setTimeZone('Europe/Berlin');
  await publishTrips(host, [UPCOMING_TRIP]);
  setTimeZone('Asia/Tokyo');
  jest.setSystemTime(new Date(`${addDays(TODAY, 3)}T00:30:00`));

  host.reloadTimeline();

  expect(await readTexts('accessoryInline')).toEqual(['✈ 9 days']);
});
