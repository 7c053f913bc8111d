import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';

/**
 * The 29 members, and five codes that count with them: AX, GI, MC, SM and VA.
 * docs/stay-limits.md gives the sources.
 */
const SCHENGEN_CODES_BY_START_DATE: Record<CalendarDate, string[]> = {
  '1995-03-26': ['BE', 'DE', 'ES', 'FR', 'LU', 'MC', 'NL', 'PT'],
  '1997-10-26': ['IT', 'SM', 'VA'],
  '1997-12-01': ['AT'],
  '2000-03-26': ['GR'],
  '2001-03-25': ['AX', 'DK', 'FI', 'IS', 'NO', 'SE'],
  '2007-12-21': ['CZ', 'EE', 'HU', 'LT', 'LV', 'MT', 'PL', 'SI', 'SK'],
  '2008-12-12': ['CH'],
  '2011-12-19': ['LI'],
  '2023-01-01': ['HR'],
  '2024-03-31': ['BG', 'RO'],
  '2026-07-15': ['GI'],
};

export const SCHENGEN_LIMIT: StayLimit = {
  name: 'Schengen Area',
  countries: Object.fromEntries(
    Object.entries(SCHENGEN_CODES_BY_START_DATE).flatMap(([startDate, countryCodes]) =>
      countryCodes.map((countryCode) => [countryCode, startDate]),
    ),
  ),
  maxDayCount: 90,
  window: { type: 'rolling', dayCount: 180 },
  excludedTripIds: [],
};

/** Initial values for the form, which requires the user to supply an empty `name` or `countries`. */
export const LIMIT_PRESETS = {
  schengen: SCHENGEN_LIMIT,
  residence: {
    name: '',
    countries: {},
    // Day 183 reaches the threshold, so it is the first breach.
    maxDayCount: 182,
    window: { type: 'yearly', startMonthDay: '01-01' },
    excludedTripIds: [],
  },
  custom: { ...SCHENGEN_LIMIT, name: '', countries: {} },
} satisfies Record<string, StayLimit>;

export type PresetName = keyof typeof LIMIT_PRESETS;

export function isPresetName(name: string): name is PresetName {
  return Object.keys(LIMIT_PRESETS).includes(name);
}
