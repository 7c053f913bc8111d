import { CHART_COLORS } from '../chartColors';
import { COLORS, OVERLAY_COLORS } from '../colors';
import { getTripGradient, getWidgetGradient, TRIP_COLORS } from '../tripColors';
import { LOCK_SCREEN_GRADIENT } from '../wallpaperColors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const SURFACES = ['background', 'card', 'fill', 'primaryContainer'];
const TEXT_PAIRS = Object.entries({
  label: SURFACES,
  secondaryLabel: SURFACES,
  tertiaryLabel: SURFACES,
  primaryLabel: SURFACES,
  error: ['background', 'card', 'errorContainer'],
  onPrimary: ['primary', 'destructive'],
}).flatMap(([text, surfaces]) => surfaces.map((surface) => [text, surface]));

function parseChannels(color) {
  return color.match(/\w\w/g).map((channel) => parseInt(channel, 16));
}

function getLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio. */
function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Composites the `#RRGGBBAA` value `overlay` on `base`. */
function blendColors(overlay, base) {
  const overlayChannels = parseChannels(overlay);
  const alpha = overlayChannels[3] / 255;
  const channels = parseChannels(base).map((channel, index) =>
    Math.round(channel * (1 - alpha) + overlayChannels[index] * alpha),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

it('computes the reference ratio of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  const colors = COLORS[scheme];
  const { bar, highlight, seasons } = CHART_COLORS[scheme];

  it.each(TEXT_PAIRS)('has AA contrast for %s on %s', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries({ bar, highlight, ...seasons }))(
    'has AA contrast for the chart colour %s',
    (_, color) => {
      expect(getContrast(color, colors.card)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );

  // From 9:1, one of the two bands has 3:1 against any fill.
  it('has 9:1 between the bands of the focus ring', () => {
    expect(getContrast(colors.label, colors.background)).toBeGreaterThanOrEqual(9);
  });
});

it.each(TRIP_COLORS)('has AA contrast for text on every fill derived from $name', ({ hex }) => {
  const fills = [
    ...getTripGradient(hex),
    ...getWidgetGradient(hex, 'dark'),
    blendColors(OVERLAY_COLORS.darken, hex),
    // Small text overlaps the country outline from the middle of the gradient onwards.
    blendColors(OVERLAY_COLORS.outline, blendColors(`${getTripGradient(hex)[1]}80`, hex)),
  ];

  expect(
    fills.filter((fill) => getContrast(COLORS.light.onPrimary, fill) < MIN_TEXT_CONTRAST),
  ).toEqual([]);
});

it.each(LOCK_SCREEN_GRADIENT)('has AA contrast for text on the wallpaper %s', (color) => {
  expect(getContrast(COLORS.light.onPrimary, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
