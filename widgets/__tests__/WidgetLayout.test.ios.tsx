import { addDays } from '@/lib/dates/calendarDate';
import { COLORS } from '@/lib/theme/colors';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';
import { createWidgetHost, findModifier } from '@/tests/support/widgetHost.ios';
import { publishTrips } from '@/tests/support/widgets';

const LOCK_SCREEN_FAMILIES = ['accessoryInline', 'accessoryCircular', 'accessoryRectangular'];
const COUNTDOWN_FAMILIES = ['systemSmall', 'systemMedium', ...LOCK_SCREEN_FAMILIES];
const FORMS = [
  ...COUNTDOWN_FAMILIES.map((widgetFamily) => ({ widgetName: 'TripCountdown', widgetFamily })),
  { widgetName: 'ComingUp', widgetFamily: 'systemMedium' },
  { widgetName: 'ComingUp', widgetFamily: 'systemLarge' },
];

/** From DynamicView.swift in expo-widgets, which renders any type outside its list as nothing. */
const CONTAINER_TYPES = ['HStackView', 'LinkView', 'VStackView', 'ZStackView'];
const LEAF_TYPES = [
  'AccessoryWidgetBackgroundView',
  'GaugeView',
  'ImageView',
  'ProgressView',
  'RectangleView',
  'SpacerView',
  'TextView',
];

const UPCOMING_TRIP = createTestTrip({
  title: 'Sakura',
  emoji: '🌸',
  ...createRelativeDates(12, 20),
});
const ONGOING_TRIP = { ...UPCOMING_TRIP, ...createRelativeDates(-2, 4) };
const DEPARTING_TRIP = { ...UPCOMING_TRIP, ...createRelativeDates(0, 4), departureTime: '21:15' };
const COMPLETED_TRIP = { ...UPCOMING_TRIP, ...createRelativeDates(-40, -30) };
const TRIPS_BY_STATE = {
  upcoming: [UPCOMING_TRIP],
  departing: [DEPARTING_TRIP],
  ongoing: [ONGOING_TRIP],
  empty: [],
};

let host;
beforeEach(async () => {
  host = createWidgetHost();
  await publishTrips(host, []);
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
    ['accessoryInline', 'departing', ['✈ Leaving today 21:15']],
    ['accessoryCircular', 'departing', ['21:15', 'TODAY']],
    ['accessoryRectangular', 'departing', ['Leaving today', '21:15']],
  ])('%s shows only the count of the %s trip', async (widgetFamily, state, expectedTexts) => {
    await publishTrips(host, TRIPS_BY_STATE[state]);

    expect(await readTexts(widgetFamily)).toEqual(expectedTexts);
  });

  it.each([
    ['accessoryInline', ['✈ 30 days ago']],
    ['accessoryCircular', ['30', 'DAYS AGO']],
    ['accessoryRectangular', ['Last trip', '30 days ago']],
  ])('%s shows only the count of the last trip', async (widgetFamily, expectedTexts) => {
    await publishTrips(host, [COMPLETED_TRIP]);

    const { texts } = await host.readWidget({ widgetName: 'LastTrip', widgetFamily });

    expect(texts).toEqual(expectedTexts);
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

describe.each(COUNTDOWN_FAMILIES)('%s', (widgetFamily) => {
  it('reads "Add a trip" without a trip', async () => {
    expect((await readTexts(widgetFamily)).join(' ')).toContain('Add a trip');
  });

  it('links to the editor without a trip', async () => {
    expect((await host.readWidget({ widgetFamily })).url).toBe('daybound:///new-trip');
  });

  it('links to the Trip detail of its trip', async () => {
    await publishTrips(host, [UPCOMING_TRIP]);

    expect((await host.readWidget({ widgetFamily })).url).toBe(
      `daybound:///trip/${UPCOMING_TRIP.id}`,
    );
  });

  it('has no text in the placeholder, whose props are empty', async () => {
    expect((await host.readWidget({ widgetFamily, props: {} })).texts).toEqual([]);
  });
});

describe.each(FORMS)('$widgetName as $widgetFamily', (form) => {
  describe.each(Object.keys(TRIPS_BY_STATE))('when %s', (state) => {
    beforeEach(() => publishTrips(host, TRIPS_BY_STATE[state]));

    it('uses only views that the extension renders', async () => {
      const { nodes } = await host.readWidget(form);

      for (const { type, props } of nodes) {
        const hasChildren = [props.children].flat().some(Boolean);
        expect(hasChildren ? CONTAINER_TYPES : LEAF_TYPES).toContain(type);
      }
    });

    it.each(['accented', 'vibrant'])(
      'sets no foreground colour in %s mode',
      async (widgetRenderingMode) => {
        const modifiers = await listModifiers('foregroundStyle', {
          ...form,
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

  it.each([
    ['TripCountdown', 'medium'],
    ['ComingUp', 'medium'],
    ['ComingUp', 'large'],
  ])('lets a locked phone redact %s when %s', async (widgetName, size) => {
    await publishTrips(host, [UPCOMING_TRIP]);

    const [root] = (await host.readWidget({ widgetName, size })).nodes;

    expect(findModifier(root, 'privacySensitive')).toMatchObject({ sensitive: true });
  });

  it('includes the spoken title and dates in what a locked phone redacts', async () => {
    await publishTrips(host, [UPCOMING_TRIP]);

    const [root] = (await host.readWidget({ size: 'medium' })).nodes;

    expect(root.props.modifiers.slice(-2)).toMatchObject([
      { $type: 'accessibilityLabel' },
      { $type: 'privacySensitive' },
    ]);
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

it('asks to open the app, and shows no stale count, after the last published day', async () => {
  await publishTrips(host, [createTestTrip(createRelativeDates(500))]);

  jest.setSystemTime(new Date(`${addDays(TODAY, 420)}T00:00:00`));

  expect(await readTexts('systemSmall')).toEqual(['Open Daybound']);
});
