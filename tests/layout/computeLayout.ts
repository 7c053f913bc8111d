import { act, screen } from '@testing-library/react-native';
import { isEqual, once } from 'es-toolkit';
import { Dimensions } from 'react-native';
import { Direction, Errata, loadYoga, MeasureMode } from 'yoga-layout/load';

import { createViewTree, flattenTree } from './nativeViews';
import { applyStyle } from './yogaStyle';

const MAX_PASS_COUNT = 6;

const loadYogaOnce = once(loadYoga);

function getSizeLimit(size, measureMode) {
  return measureMode === MeasureMode.Undefined ? Infinity : size;
}

function createYogaNode(yoga, config, view) {
  const node = yoga.Node.create(config);
  applyStyle(node, view.style);
  if (view.measureText) {
    node.setMeasureFunc((width, widthMode, height, heightMode) => {
      const size = view.measureText(getSizeLimit(width, widthMode));
      return { ...size, height: Math.min(size.height, getSizeLimit(height, heightMode)) };
    });
  }
  view.children.forEach((child, index) => {
    node.insertChild(createYogaNode(yoga, config, child), index);
  });
  return node;
}

/** Adds `layout`, relative to the parent as in `onLayout`, and `bounds`, relative to the window. */
function addLayout(view, node, parentBounds) {
  const { left: x, top: y, width, height } = node.getComputedLayout();
  const { translateX = 0, translateY = 0 } = Object.assign({}, ...(view.style.transform ?? []));
  const left = parentBounds.left + x + translateX;
  const top = parentBounds.top + y + translateY;
  const bounds = { left, top, right: left + width, bottom: top + height };
  const children = view.children.map((child, index) =>
    addLayout(child, node.getChild(index), bounds),
  );
  return { ...view, layout: { x, y, width, height }, bounds, children };
}

/** React Native enables all of Yoga's errata. With `Errata.None`, Yoga follows CSS instead. */
export async function computeLayout(rootView, errata = Errata.All) {
  const { width, height, scale } = Dimensions.get('window');
  const yoga = await loadYogaOnce();
  const config = yoga.Config.create();
  config.setErrata(errata);
  config.setPointScaleFactor(scale);
  const rootNode = createYogaNode(yoga, config, rootView);
  rootNode.calculateLayout(width, height, Direction.LTR);
  const result = addLayout(rootView, rootNode, { left: 0, top: 0 });
  rootNode.freeRecursive();
  config.free();
  return result;
}

/** A modal has a window of its own, which covers the screen's. */
function getTopmostWindow() {
  const root = screen.toJSON();
  return flattenTree(root).findLast(({ type }) => type === 'Modal') ?? root;
}

/** Lays out the open sheet, or else the screen, and sends `onLayout` events until nothing moves. */
export async function computeStableLayout() {
  let reportedLayouts = [];
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const rootView = await computeLayout(createViewTree(getTopmostWindow()));
    const observedViews = flattenTree(rootView).filter(({ props }) => props.onLayout);
    const layouts = observedViews.map(({ layout }) => layout);
    if (isEqual(layouts, reportedLayouts)) return rootView;
    await act(async () => {
      for (const { props, layout } of observedViews) props.onLayout({ nativeEvent: { layout } });
    });
    reportedLayouts = layouts;
  }
  throw new Error(`onLayout handlers still change the layout after ${MAX_PASS_COUNT} passes`);
}
