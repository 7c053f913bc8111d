import { uniq } from 'es-toolkit';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { createInMemoryStorage } from '@/dev/inMemoryStorage';
import { WIDGET_NAME } from '@/lib/widgets/widgetName';
import { initializeWidgets } from '@/widgets/initializeWidgets';

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() },
}));

const SIZES = { small: { width: 160, height: 170 }, medium: { width: 340, height: 170 } };

function createWidgetInfo(size) {
  return { widgetName: WIDGET_NAME, widgetId: 1, ...SIZES[size] };
}

function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

/** Describes the tree that the native module was last asked to draw. */
function getDrawnWidget(colorScheme = 'light') {
  const root = AndroidWidget.drawWidgetById.mock.lastCall[0][colorScheme];
  const { accessibilityLabel, backgroundColor, backgroundGradient, clickAction, clickActionData } =
    root.props;
  const nodes = listNodes(root);
  const textNodes = nodes.filter(({ type }) => type === 'TextWidget');
  return {
    nodes,
    texts: textNodes.map(({ props }) => props.text),
    textColors: uniq(textNodes.map(({ props }) => props.color)),
    url: clickAction === 'OPEN_URI' ? clickActionData.uri : undefined,
    accessibilityLabel,
    backgroundColors: backgroundGradient
      ? [backgroundGradient.from, backgroundGradient.to]
      : [backgroundColor],
  };
}

/** Runs the real publisher and headless task against a mock of the native module. */
export function createWidgetHost(storage = createInMemoryStorage()) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  AndroidWidget.drawWidgetById.mockClear();
  AndroidWidget.getWidgetInfo.mockResolvedValue([createWidgetInfo('small')]);

  /** Runs the headless task that was registered last. */
  async function runTask({ size = 'small', colorScheme, ...taskData } = {}) {
    AndroidWidget.drawWidgetById.mockClear();
    const [, getTask] = registerTask.mock.lastCall;
    await getTask()({ widgetAction: 'WIDGET_UPDATE', ...createWidgetInfo(size), ...taskData });
    return getDrawnWidget(colorScheme);
  }

  /** Each update starts a new process, as after a reboot, so only `storage` carries over. */
  function readWidget(taskOptions) {
    initializeWidgets(storage);
    return runTask(taskOptions);
  }

  return {
    services: { storage, widgetPublisher: initializeWidgets(storage) },
    getDrawnWidget,
    readWidget,
    runTask,
    readStoredText: async () => JSON.stringify(await storage.multiGet(await storage.getAllKeys())),
  };
}
