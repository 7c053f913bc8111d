import type { ColorScheme } from '@/lib/theme/colors';
import type { TripStatus } from '@/lib/trips/tripStatus';

export const STATUS_COLORS: Record<TripStatus, string> = {
  upcoming: '#2569CE',
  ongoing: '#2F7D3B',
  completed: '#AD5A33',
};

/** The colour of a cluster whose trips differ in status. */
export const MIXED_STATUS_COLOR = '#636C66';

const LIGHT_MAP_COLORS = {
  water: '#DCE7EA',
  land: '#FBFAF6',
  border: '#D3D8D4',
  road: '#E9E6DE',
  shading: '#AD5A3361',
};

export const MAP_COLORS: Record<ColorScheme, typeof LIGHT_MAP_COLORS> = {
  light: LIGHT_MAP_COLORS,
  dark: {
    water: '#0F181B',
    land: '#2A302B',
    border: '#4F5852',
    road: '#3D453F',
    shading: '#D9784866',
  },
};
