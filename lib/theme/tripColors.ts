import { COLORS, type ColorScheme } from './colors';

export const TRIP_COLORS = [
  { name: 'Terracotta', hex: '#B4532A' },
  { name: 'Red', hex: '#C93A3A' },
  { name: 'Pink', hex: '#C2377B' },
  { name: 'Purple', hex: '#9348B8' },
  { name: 'Indigo', hex: '#5F5BD6' },
  { name: 'Blue', hex: '#2569CE' },
  { name: 'Ocean', hex: '#0E7499' },
  { name: 'Teal', hex: '#0B7A6E' },
  { name: 'Green', hex: '#2F7D3B' },
  { name: 'Olive', hex: '#68751A' },
  { name: 'Ochre', hex: '#96660A' },
  { name: 'Slate', hex: '#5E6C7A' },
] as const;

/** Coprime with the palette size, so the sequence visits every colour and skips adjacent hues. */
const PALETTE_STRIDE = 7;
const GRADIENT_END_BRIGHTNESS = 0.58;
const DARK_WIDGET_BRIGHTNESS = 0.44;

export function getDefaultTripColor(tripIndex: number): string {
  return (TRIP_COLORS[(tripIndex * PALETTE_STRIDE) % TRIP_COLORS.length] ?? TRIP_COLORS[0]).hex;
}

/** Multiplies each channel of the `#RRGGBB` value `color` by `brightness`, from 0 to 1. */
function darkenColor(color: string, brightness: number): `#${string}` {
  const channels = [1, 3, 5].map((offset) => {
    const channel = Math.round(parseInt(color.slice(offset, offset + 2), 16) * brightness);
    return channel.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function getTripGradient(color: string): [string, string] {
  return [color, darkenColor(color, GRADIENT_END_BRIGHTNESS)];
}

export function getWidgetGradient(color: string, colorScheme: ColorScheme): [string, string] {
  return colorScheme === 'dark'
    ? [darkenColor(color, DARK_WIDGET_BRIGHTNESS), COLORS.dark.background]
    : getTripGradient(color);
}
