import ExpoWidgetsModule from 'expo-widgets/build/ExpoWidgets';

import { initializeWidgets } from '@/widgets/initializeWidgets';

import { loadWidgetLayout } from './iosWidgetRuntime';

jest.mock('expo-widgets/build/ExpoWidgets', () => ({ Widget: jest.fn() }));

const HOME_SCREEN_FAMILIES = { small: 'systemSmall', medium: 'systemMedium' };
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

function describeTree(root) {
  const nodes = listNodes(root);
  const { color, colors } = findModifier(root, 'containerBackground').style;
  return {
    nodes,
    texts: nodes.filter(({ type }) => type === 'TextView').map(({ props }) => props.text),
    url: findModifier(root, 'widgetURL').url,
    accessibilityLabel: findModifier(root, 'accessibilityLabel').label,
    textColors: [findModifier(root, 'foregroundStyle').style.color],
    backgroundColors: colors ?? [color],
  };
}

/** Runs the real publisher, layout and runtime against a model of WidgetKit. */
export function createWidgetHost() {
  let renderLayout;
  let entries = [];
  let reloadTimestamp;
  ExpoWidgetsModule.Widget.mockImplementation((name, layout) => {
    renderLayout = loadWidgetLayout(layout);
    return {
      updateTimeline(newEntries) {
        entries = JSON.parse(JSON.stringify(newEntries));
        reloadTimestamp = Date.now();
      },
    };
  });

  /** WidgetKit renders entries in advance, and renders the last one again on each later reload. */
  async function readWidget({ size = 'small', ...environment } = {}) {
    const placeholderEntry = { timestamp: Date.now(), props: {} };
    const entry = entries.findLast(({ timestamp }) => timestamp <= Date.now()) ?? placeholderEntry;
    const isExhausted = entries.every(({ timestamp }) => timestamp <= Date.now());
    const root = renderLayout(
      entry.props,
      {
        ...DEFAULT_ENVIRONMENT,
        widgetFamily: HOME_SCREEN_FAMILIES[size],
        timestamp: entry.timestamp,
        ...environment,
      },
      isExhausted ? Date.now() : reloadTimestamp,
    );
    return describeTree(root);
  }

  return {
    services: { widgetPublisher: initializeWidgets() },
    readWidget,
    /** Renders the stored timeline again, as WidgetKit does after a reboot. */
    reloadTimeline() {
      reloadTimestamp = Date.now();
    },
    readStoredText: async () => JSON.stringify(entries),
  };
}
