import { uniq } from 'es-toolkit';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { createInMemoryStorage } from '@/dev/inMemoryStorage';
import { scheduleRedraw } from '@/widgets/android/widgetAlarm';
import { initializeWidgets } from '@/widgets/initializeWidgets';

import { setTimeZone } from './timeZone';

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({ AndroidWidget: {} }));
jest.mock('@/widgets/android/widgetAlarm', () => ({ scheduleRedraw: jest.fn() }));

const SIZES = {
  small: { width: 160, height: 170 },
  medium: { width: 340, height: 170 },
  large: { width: 340, height: 360 },
};

function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

function describeLink({ props }) {
  const url = props.clickAction === 'OPEN_URI' ? props.clickActionData.uri : undefined;
  return { url, accessibilityLabel: props.accessibilityLabel };
}

function describeTree(root) {
  const { backgroundColor, backgroundGradient } = root.props;
  const nodes = listNodes(root);
  // The add icon is a "+" glyph.
  const textNodes = nodes.filter(({ type, props }) => type === 'TextWidget' && props.text !== '+');
  return {
    ...describeLink(root),
    nodes,
    rows: root.children.filter(({ props }) => props.clickAction).map(describeLink),
    texts: textNodes.map(({ props }) => props.text),
    textColors: uniq(textNodes.map(({ props }) => props.color)),
    backgroundColors: backgroundGradient
      ? [backgroundGradient.from, backgroundGradient.to]
      : [backgroundColor],
  };
}

/**
 * Runs the real publisher and headless task against a model of the launcher and AlarmManager. The
 * model has no periodic update, so only an alarm or a broadcast keeps a placed widget current.
 */
export function createWidgetHost(storage = createInMemoryStorage()) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const placedWidgets = new Map();
  const treesByWidgetId = new Map();
  const alarmTimestamps = new Set();
  scheduleRedraw.mockImplementation((instant) => alarmTimestamps.add(instant.getTime()));
  Object.assign(AndroidWidget, {
    drawWidgetById: (trees, _, widgetId) => treesByWidgetId.set(widgetId, trees),
    finishWidgetConfiguration: jest.fn(),
    getWidgetInfo: async (name) =>
      [...placedWidgets.values()].filter(({ widgetName }) => widgetName === name),
  });

  /** Runs the headless task that was registered last. */
  function runTask(widgetAction, widgetInfo) {
    const [, getTask] = registerTask.mock.lastCall;
    return getTask()({ widgetAction, ...widgetInfo });
  }

  async function redrawWidgets() {
    for (const widgetInfo of placedWidgets.values()) await runTask('WIDGET_UPDATE', widgetInfo);
  }

  async function deliverDueAlarms() {
    const now = Date.now();
    while (Math.min(...alarmTimestamps) <= now) {
      const timestamp = Math.min(...alarmTimestamps);
      alarmTimestamps.delete(timestamp);
      jest.setSystemTime(timestamp);
      await redrawWidgets();
      jest.setSystemTime(now);
    }
  }

  /** Returns the widget of this name and size, and adds it to the home screen on first use. */
  async function placeWidget({ widgetName = 'TripCountdown', size = 'small', ...overrides } = {}) {
    const description = { widgetName, ...SIZES[size], ...overrides };
    const key = JSON.stringify(description);
    if (!placedWidgets.has(key)) {
      placedWidgets.set(key, { ...description, widgetId: placedWidgets.size + 1 });
      await runTask('WIDGET_ADDED', placedWidgets.get(key));
    }
    return placedWidgets.get(key);
  }

  async function readWidget({ colorScheme = 'light', ...description } = {}) {
    const { widgetId } = await placeWidget(description);
    await deliverDueAlarms();
    return describeTree(treesByWidgetId.get(widgetId)[colorScheme]);
  }

  return {
    services: { storage, widgetPublisher: initializeWidgets(storage) },
    finishConfiguration: AndroidWidget.finishWidgetConfiguration,
    listAlarms: () => [...alarmTimestamps].map((timestamp) => new Date(timestamp).toISOString()),
    placeWidget,
    readWidget,
    runTask,
    changeTimeZone(timeZone) {
      setTimeZone(timeZone);
      return redrawWidgets();
    },
    /** Android clears every alarm, then sends APPWIDGET_UPDATE for each placed widget. */
    rebootDevice() {
      alarmTimestamps.clear();
      return redrawWidgets();
    },
    readStoredText: async () => JSON.stringify(await storage.multiGet(await storage.getAllKeys())),
  };
}
