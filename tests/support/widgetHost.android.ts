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
  return {
    nodes,
    texts: nodes.filter(({ type }) => type === 'TextWidget').map(({ props }) => props.text),
    url: clickAction === 'OPEN_URI' ? clickActionData.uri : undefined,
    accessibilityLabel,
    backgroundColors: backgroundGradient
      ? [backgroundGradient.from, backgroundGradient.to]
      : [backgroundColor],
  };
}

/** Runs the real publisher and headless task against a mock of the native module. */
export function createWidgetHost() {
  const storage = createInMemoryStorage();
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  AndroidWidget.drawWidgetById.mockClear();
  AndroidWidget.getWidgetInfo.mockResolvedValue([createWidgetInfo('small')]);

  /** Each update starts a new process, as after a reboot, so only `storage` carries over. */
  async function readWidget({ size = 'small', colorScheme, ...taskData } = {}) {
    AndroidWidget.drawWidgetById.mockClear();
    initializeWidgets(storage);
    const [, getTask] = registerTask.mock.lastCall;
    await getTask()({ widgetAction: 'WIDGET_UPDATE', ...createWidgetInfo(size), ...taskData });
    return getDrawnWidget(colorScheme);
  }

  return {
    services: { storage, widgetPublisher: initializeWidgets(storage) },
    getDrawnWidget,
    readWidget,
    readStoredText: async () => JSON.stringify(await storage.multiGet(await storage.getAllKeys())),
  };
}
