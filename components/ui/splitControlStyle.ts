import { omitBy, pickBy } from 'es-toolkit';
import type { FlexStyle, ViewStyle } from 'react-native';

/** The layout properties that shape a control's content, which sets the wrapper's height. */
type ContentLayoutKey =
  | `${'border' | 'padding'}${string}`
  | 'alignContent'
  | 'alignItems'
  | 'boxSizing'
  | 'columnGap'
  | 'direction'
  | 'flexDirection'
  | 'flexWrap'
  | 'gap'
  | 'justifyContent'
  | 'maxHeight'
  | 'minHeight'
  | 'overflow'
  | 'rowGap';

type WrapperKey = Exclude<keyof FlexStyle, ContentLayoutKey> | 'transform' | 'transformOrigin';

/** Every other layout property that React Native declares. A missing key is a type error. */
const WRAPPER_KEYS: Record<WrapperKey, true> = {
  alignSelf: true,
  aspectRatio: true,
  bottom: true,
  display: true,
  end: true,
  flex: true,
  flexBasis: true,
  flexGrow: true,
  flexShrink: true,
  height: true,
  inset: true,
  insetBlock: true,
  insetBlockEnd: true,
  insetBlockStart: true,
  insetInline: true,
  insetInlineEnd: true,
  insetInlineStart: true,
  left: true,
  margin: true,
  marginBlock: true,
  marginBlockEnd: true,
  marginBlockStart: true,
  marginBottom: true,
  marginEnd: true,
  marginHorizontal: true,
  marginInline: true,
  marginInlineEnd: true,
  marginInlineStart: true,
  marginLeft: true,
  marginRight: true,
  marginStart: true,
  marginTop: true,
  marginVertical: true,
  maxWidth: true,
  minWidth: true,
  position: true,
  right: true,
  start: true,
  top: true,
  transform: true,
  transformOrigin: true,
  width: true,
  zIndex: true,
};

/**
 * Returns false if the content sets the wrapper's height. Unlike CSS, Yoga can expand such a wrapper
 * to all the available height when its child has `flexGrow`.
 */
function isSizedByWrapper({ aspectRatio, height, flex, position }: ViewStyle): boolean {
  return (aspectRatio ?? height ?? flex) !== undefined || position === 'absolute';
}

interface ControlStyles {
  /** Sizes and positions the control in its parent. */
  wrapperStyle: ViewStyle;
  contentStyle: ViewStyle;
}

/** Divides `style` between a control and its focus wrapper, so that they lay out as one view. */
export function splitControlStyle(style: ViewStyle): ControlStyles {
  const contentStyle = omitBy(style, (_, key) => key in WRAPPER_KEYS);
  return {
    wrapperStyle: pickBy(style, (_, key) => key in WRAPPER_KEYS),
    contentStyle: isSizedByWrapper(style) ? { ...contentStyle, flexGrow: 1 } : contentStyle,
  };
}
