import type { ColorScheme } from './colors';

interface ChartColors {
  bar: string;
  /** The bars with the maximum value, and the trend line. */
  highlight: string;
  seasons: Record<'Winter' | 'Spring' | 'Summer' | 'Autumn', string>;
  /** The hues of the map markers, lighter on the dark land. */
  countries: Record<'completed' | 'upcoming' | 'ongoing', string>;
}

export const CHART_COLORS: Record<ColorScheme, ChartColors> = {
  light: {
    bar: '#C1856A',
    highlight: '#984F2F',
    seasons: { Winter: '#4A7FA8', Spring: '#5A9160', Summer: '#C48718', Autumn: '#AD5A33' },
    countries: { completed: '#AD5A33', upcoming: '#2569CE', ongoing: '#2F7D3B' },
  },
  dark: {
    bar: '#AD5A33',
    highlight: '#E4A17F',
    seasons: { Winter: '#79A9CE', Spring: '#80B386', Summer: '#E6B456', Autumn: '#CC7248' },
    countries: { completed: '#CC7248', upcoming: '#5B96EE', ongoing: '#5CC26D' },
  },
};
