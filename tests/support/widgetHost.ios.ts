import ExpoWidgetsModule from 'expo-widgets/build/ExpoWidgets';

import { createInMemoryStorage } from '@/dev/inMemoryStorage';
import { initializeWidgets } from '@/widgets/initializeWidgets';

import { loadWidgetLayout } from './iosWidgetRuntime';
import { setTimeZone } from './timeZone';

jest.mock('expo-widgets/build/ExpoWidgets', () => ({ Widget: jest.fn() }));

const HOME_SCREEN_FAMILIES = { small: 'systemSmall', medium: 'systemMedium', large: 'systemLarge' };
const MAX_ENTRY_COUNT = 31;
const DEFAULT_ENVIRONMENT = {
  colorScheme: 'light',
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

function listNodes(node) {
  return [node, ...[node.props.children].flat().filter(Boolean).flatMap(listNodes)];
}

export function findModifier(node, type) {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}

function describeLink(node) {
  return {
    url: node.props.destination,
    accessibilityLabel: findModifier(node, 'accessibilityLabel').label,
  };
}

function describeTree(root) {
  const nodes = listNodes(root);
  const { color, colors } = findModifier(root, 'containerBackground').style;
  return {
    nodes,
    texts: nodes.filter(({ type }) => type === 'TextView').map(({ props }) => props.text),
    url: findModifier(root, 'widgetURL')?.url,
    accessibilityLabel: findModifier(root, 'accessibilityLabel')?.label,
    rows: nodes.filter(({ type }) => type === 'LinkView').map(describeLink),
    textColors: [findModifier(root, 'foregroundStyle').style.color],
    backgroundColors: colors ?? [color],
  };
}

/** Copies `value` as `UserDefaults` does, which aborts the app on anything but a property list. */
function copyPropertyList(value) {
  const json = JSON.stringify(value, (key, item) => {
    if (item === null || item === undefined) throw new TypeError(`property ${key} is ${item}`);
    return item;
  });
  return JSON.parse(json);
}

/** Foundation resolves a skipped time to the end of the gap, where `Date` adds the gap to it. */
function resolveLocalTime(localTime) {
  const date = new Date(localTime);
  const isSkipped = date.getHours() !== Number(localTime.slice(11, 13));
  return isSkipped ? date.setMinutes(0) : date.getTime();
}

/** Models `parseTimeline` in patches/expo-widgets: the current entry and those that follow it. */
function provideEntries(storedEntries, reloadTimestamp) {
  const entries = storedEntries.map(({ props }) => ({
    timestamp: resolveLocalTime(props.localTime),
    props,
  }));
  const currentIndex = entries.findLastIndex(({ timestamp }) => timestamp <= reloadTimestamp);
  return entries.slice(Math.max(0, currentIndex)).slice(0, MAX_ENTRY_COUNT);
}

/** Runs the real publisher, layout and runtime against a model of WidgetKit. */
export function createWidgetHost() {
  const widgets = new Map();

  function reloadTimeline(widget, timestamp = Date.now()) {
    widget.entries = provideEntries(widget.storedEntries, timestamp);
  }

  function reloadTimelines() {
    for (const widget of widgets.values()) reloadTimeline(widget);
  }

  const storeEntries = jest.fn((widget, entries) => {
    widget.storedEntries = copyPropertyList(entries);
    reloadTimeline(widget);
  });

  ExpoWidgetsModule.Widget.mockImplementation((name, layout) => {
    const widget = { ...widgets.get(name), layout };
    widgets.set(name, widget);
    return {
      reload: () => reloadTimeline(widget),
      updateTimeline: (entries) => storeEntries(widget, entries),
    };
  });

  /** Applies the `.atEnd` policy: WidgetKit reloads when it reaches the last entry that it holds. */
  function findCurrentEntry(widget) {
    while (widget.entries.length > 1 && widget.entries.at(-1).timestamp <= Date.now()) {
      reloadTimeline(widget, widget.entries.at(-1).timestamp);
    }
    return widget.entries.findLast(({ timestamp }) => timestamp <= Date.now());
  }

  /** `props` replaces those of the current entry. */
  async function readWidget({
    widgetName = 'TripCountdown',
    size = 'small',
    props,
    ...environment
  } = {}) {
    const widget = widgets.get(widgetName);
    if (!widget) throw new Error(`widget ${widgetName} has not been published`);
    const entry = findCurrentEntry(widget);
    const root = loadWidgetLayout(widget.layout)(props ?? entry.props, {
      ...DEFAULT_ENVIRONMENT,
      widgetFamily: HOME_SCREEN_FAMILIES[size],
      timestamp: entry.timestamp,
      ...environment,
    });
    return describeTree(root);
  }

  return {
    services: { storage: createInMemoryStorage(), widgetPublisher: initializeWidgets() },
    readWidget,
    storeEntries,
    async changeTimeZone(timeZone) {
      setTimeZone(timeZone);
      reloadTimelines();
    },
    rebootDevice: async () => reloadTimelines(),
    readStoredText: async () => JSON.stringify([...widgets.values()]),
  };
}
