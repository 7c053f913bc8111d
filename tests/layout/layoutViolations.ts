import { compact } from 'es-toolkit';
import { Errata } from 'yoga-layout/load';

import { SIZE } from '@/lib/theme/metrics';

import { computeLayout } from './computeLayout';
import { flattenTree } from './nativeViews';

/** In points. It covers rounding to the pixel grid. */
const TOLERANCE = 1;
/** The greatest ratio of a control's height to the height that its content needs. */
const MAX_GROWTH_FACTOR = 2;

function isControl({ type, props }) {
  return type === 'TextInput' || props.onClick !== undefined;
}

function isScrollView({ type }) {
  return type === 'RCTScrollView';
}

function isCollapsed(view) {
  const width = view.layout.width + TOLERANCE;
  const height = view.layout.height + TOLERANCE;
  if (view.type === 'Text') {
    return view.text !== '' && (view.layout.width < 2 || height < view.measureText(width).height);
  }
  if (isScrollView(view)) {
    return height < Math.min(SIZE.touchTarget, view.children.at(-1).layout.height);
  }
  return isControl(view) && Math.min(width, height) < SIZE.touchTarget;
}

function getContentHeight(view) {
  const leaves = flattenTree(view).filter(({ children }) => children.length === 0);
  const top = Math.min(...leaves.map(({ bounds }) => bounds.top));
  return Math.max(...leaves.map(({ bounds }) => bounds.bottom)) - top;
}

/** `cssView` is the same view as a browser sizes it, which is the size that screenshots show. */
function isOvergrown(view, cssView, parentView) {
  const { width, height } = view.layout;
  const exceedsCssSize =
    width > cssView.layout.width + TOLERANCE || height > cssView.layout.height + TOLERANCE;
  if (!isControl(view)) return exceedsCssSize && view.style.backgroundColor !== undefined;
  // The wrapper of a control that deliberately covers other content is positioned absolutely.
  if (parentView.style.position === 'absolute') return exceedsCssSize;
  const requiredHeight = Math.max(SIZE.touchTarget, getContentHeight(view));
  return exceedsCssSize || height > MAX_GROWTH_FACTOR * requiredHeight;
}

function isOffScreen(view, reachableBounds) {
  const { left, top, right, bottom } = view.bounds;
  const overflow = Math.max(
    reachableBounds.left - left,
    reachableBounds.top - top,
    right - reachableBounds.right,
    bottom - reachableBounds.bottom,
  );
  return (isControl(view) || view.type === 'Text') && overflow > TOLERANCE;
}

/** Returns the area in which a child of `view` is visible or can be scrolled into view. */
function getReachableBounds(view, parentBounds) {
  if (!isScrollView(view) && view.style.overflow !== 'hidden') return parentBounds;
  const bounds = {
    left: Math.max(parentBounds.left, view.bounds.left),
    top: Math.max(parentBounds.top, view.bounds.top),
    right: Math.min(parentBounds.right, view.bounds.right),
    bottom: Math.min(parentBounds.bottom, view.bounds.bottom),
  };
  if (isScrollView(view)) {
    const edge = view.props.horizontal ? 'right' : 'bottom';
    bounds[edge] += Math.max(0, view.children.at(-1).bounds[edge] - view.bounds[edge]);
  }
  return bounds;
}

function formatView(view) {
  const { type, props, layout, bounds } = view;
  const firstText = flattenTree(view).find(({ text }) => text)?.text ?? '';
  const name = props['aria-label'] ?? props.accessibilityLabel ?? firstText;
  const size = [layout.width, layout.height].map(Math.round).join('×');
  const position = [bounds.left, bounds.top].map(Math.round).join(',');
  return `${props.role ?? type} "${name.slice(0, 40)}" (${size} at ${position})`;
}

function listViewViolations(view, cssView, reachableBounds, parentView) {
  // Covered screens and decoration are hidden from accessibility, and decoration may be clipped.
  if (view.props['aria-hidden'] || view.style.display === 'none') return [];
  const violations = compact([
    isCollapsed(view) && 'collapsed',
    isOvergrown(view, cssView, parentView) && 'overgrown',
    isOffScreen(view, reachableBounds) && 'off-screen',
  ]);
  const childBounds = getReachableBounds(view, reachableBounds);
  return [
    ...violations.map((violation) => `${formatView(view)} is ${violation}`),
    ...view.children.flatMap((child, index) =>
      listViewViolations(child, cssView.children[index], childBounds, view),
    ),
  ];
}

/** Describes each view under `rootView` that is collapsed, overgrown or outside the safe area. */
export async function listLayoutViolations(rootView, insets) {
  const cssView = await computeLayout(rootView, Errata.None);
  const { bounds } = rootView;
  const safeBounds = { ...bounds, top: insets.top, bottom: bounds.bottom - insets.bottom };
  return listViewViolations(rootView, cssView, safeBounds);
}
