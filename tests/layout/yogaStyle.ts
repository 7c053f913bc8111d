import { memoize, pascalCase, upperFirst } from 'es-toolkit';
import {
  Align,
  BoxSizing,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const SCALAR_KEYS = [
  'width',
  'minWidth',
  'maxWidth',
  'height',
  'minHeight',
  'maxHeight',
  'aspectRatio',
  'flex',
  'flexBasis',
  'flexGrow',
  'flexShrink',
];
const SIDES = ['top', 'right', 'bottom', 'left', 'start', 'end'];
const WRAP_VALUES = { nowrap: Wrap.NoWrap, wrap: Wrap.Wrap, 'wrap-reverse': Wrap.WrapReverse };

/** By the suffix of a style key such as `marginTop`. */
const EDGES = {
  '': Edge.All,
  Horizontal: Edge.Horizontal,
  Inline: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Block: Edge.Vertical,
  ...Object.fromEntries(SIDES.map(upperFirst).map((suffix) => [suffix, Edge[suffix]])),
};

const getEnumName = memoize(pascalCase);

/** By style key, the function that sets its value on a Yoga node. */
const setters = {
  alignContent: (node, value) => node.setAlignContent(Align[getEnumName(value)]),
  alignItems: (node, value) => node.setAlignItems(Align[getEnumName(value)]),
  alignSelf: (node, value) => node.setAlignSelf(Align[getEnumName(value)]),
  boxSizing: (node, value) => node.setBoxSizing(BoxSizing[getEnumName(value)]),
  display: (node, value) => node.setDisplay(Display[getEnumName(value)]),
  flexDirection: (node, value) => node.setFlexDirection(FlexDirection[getEnumName(value)]),
  flexWrap: (node, value) => node.setFlexWrap(WRAP_VALUES[value]),
  justifyContent: (node, value) => node.setJustifyContent(Justify[getEnumName(value)]),
  overflow: (node, value) => node.setOverflow(Overflow[getEnumName(value)]),
  position: (node, value) => node.setPositionType(PositionType[getEnumName(value)]),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
};
for (const key of SCALAR_KEYS) {
  setters[key] = (node, value) => node[`set${upperFirst(key)}`](value);
}
for (const side of SIDES) {
  setters[side] = (node, value) => node.setPosition(EDGES[upperFirst(side)], value);
}
for (const [suffix, edge] of Object.entries(EDGES)) {
  setters[`inset${suffix}`] = (node, value) => node.setPosition(edge, value);
  setters[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  setters[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  setters[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
}

/** Sets the layout properties of the flattened React Native `style` on the Yoga `node`. */
export function applyStyle(node, style) {
  for (const [key, value] of Object.entries(style)) {
    if (value !== undefined && value !== null) setters[key]?.(node, value);
  }
}
