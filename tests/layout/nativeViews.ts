import { omit, sortBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { estimateTextSize, listWords } from './textSize';

const TEXT_TYPES = ['Text', 'TextInput'];
/** The host types whose children Yoga does not position. */
const LEAF_TYPES = [...TEXT_TYPES, 'RNSVGSvgView'];

/** By host type, the style that the real component has and its Jest mock lacks. */
const BASE_STYLES = {
  ActivityIndicator: ({ size }) => ({ width: size === 'large' ? 36 : 20, aspectRatio: 1 }),
  KeyboardProvider: () => ({ flex: 1 }),
  Modal: () => ({ flex: 1 }),
  RCTScrollView: ({ horizontal }) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: horizontal ? 'row' : 'column',
    overflow: 'scroll',
  }),
  RCTSwitch: () => ({ width: 51, height: 31 }),
};

function getText(element) {
  return typeof element === 'string' ? element : (element.children ?? []).map(getText).join('');
}

function createTextMeasurer(element) {
  const { type, props } = element;
  const words = listWords(element);
  const isSingleLineInput = type === 'TextInput' && !props.multiline;
  const maxLineCount = isSingleLineInput ? 1 : props.numberOfLines || Infinity;
  return (maxWidth) => estimateTextSize(words, Math.max(1, maxWidth), maxLineCount);
}

function isListCell({ props, style }) {
  return props.index !== undefined && style.position === 'absolute';
}

/** FlashList positions its cells from mocked measurements. On a phone, they form a column. */
function stackListCells(container) {
  container.style = omit(container.style, ['height']);
  container.children = sortBy(container.children, [(cell) => cell.props.index]).map((cell) => ({
    ...cell,
    props: {},
    style: {},
  }));
}

/** Converts a host `element` from `toJSON` into the tree of views that a phone gives to Yoga. */
export function createViewTree(element) {
  const { type, props } = element;
  const view = {
    type,
    props,
    text: type === 'Text' ? getText(element) : undefined,
    style: StyleSheet.flatten([BASE_STYLES[type]?.(props), props.style]),
    measureText: TEXT_TYPES.includes(type) ? createTextMeasurer(element) : undefined,
    children: LEAF_TYPES.includes(type) ? [] : (element.children ?? []).map(createViewTree),
  };
  if (type === 'RCTScrollView') {
    view.children.at(-1).style = StyleSheet.flatten([
      props.horizontal && { flexDirection: 'row' },
      props.contentContainerStyle,
    ]);
  }
  if (view.children.some(isListCell)) stackListCells(view);
  return view;
}

/** Returns `root` and all its descendants, parents first. */
export function flattenTree(root) {
  return [root, ...(root.children ?? []).flatMap(flattenTree)];
}
