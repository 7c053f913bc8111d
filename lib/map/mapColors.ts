import type { ColorScheme } from '@/lib/theme/colors';

const LIGHT_MAP_COLORS = {
  water: '#DCE7EA',
  land: '#FBFAF6',
  border: '#D3D8D4',
  road: '#E9E6DE',
  shading: { completed: '#AD5A3361', ongoing: '#2F7D3B70' },
};

export const MAP_COLORS: Record<ColorScheme, typeof LIGHT_MAP_COLORS> = {
  light: LIGHT_MAP_COLORS,
  dark: {
    water: '#0F181B',
    land: '#2A302B',
    border: '#4F5852',
    road: '#3D453F',
    shading: { completed: '#D9784866', ongoing: '#5CC26D66' },
  },
};
