/** The space above the maximum of the value axis, which holds the label of the highest point. */
const PLOT_TOP_PADDING = 26;

export const PLOT_HEIGHT = 116;

/** The vertical position of the value 0. */
export const PLOT_BASELINE = PLOT_TOP_PADDING + PLOT_HEIGHT;

/** Limits gifted-charts to the plot, because it clips its own labels to the point spacing. */
export const PLOT_PROPS = {
  height: PLOT_HEIGHT,
  disableScroll: true,
  hideAxesAndRules: true,
  endSpacing: 0,
  xAxisThickness: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: 0,
  yAxisExtraHeight: PLOT_TOP_PADDING,
} as const;
