import { getCountry } from '@/lib/countries/countries';
import type { WeekStart } from '@/lib/dates/calendarMonth';
import { formatDate } from '@/lib/dates/formatDate';
import { formatCount, formatCountryCount } from '@/lib/text/formatCount';
import { SORT_LABELS } from '@/lib/trips/sortTrips';

import type { Hemisphere, SettingsContent } from './settings';
import { getEntryGroup, type Preferences } from './settingsGroups';
import type { StayLimit } from './stayLimit';

export const THEME_LABELS: Record<Preferences['theme'], string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};
export const WEEK_START_LABELS: Record<WeekStart, string> = { mon: 'Monday', sun: 'Sunday' };
export const HEMISPHERE_LABELS: Record<Hemisphere, string> = {
  north: 'Northern hemisphere',
  south: 'Southern hemisphere',
};

interface SettingText {
  label: string;
  valueText: string;
}

/** Formats `MM-DD` as "6 April". The year is a leap year, so that every month and day exists. */
export function formatMonthDay(monthDay: string): string {
  return formatDate(`2000-${monthDay}`, 'D MMMM');
}

/** Returns "90 days in any 180" or "182 days a year from 6 April". */
export function formatLimitRule({
  maxDayCount,
  window,
}: Pick<StayLimit, 'maxDayCount' | 'window'>): string {
  const windowText =
    window.type === 'rolling'
      ? `in any ${window.dayCount}`
      : `a year from ${formatMonthDay(window.startMonthDay)}`;
  return `${formatCount(maxDayCount, 'day')} ${windowText}`;
}

function describeStayLimit(limit: StayLimit): SettingText {
  const countryText = formatCountryCount(Object.keys(limit.countries).length);
  const exclusionText = `${formatCount(limit.excludedTripIds.length, 'trip')} left out`;
  return {
    label: limit.name,
    valueText: [formatLimitRule(limit), countryText, exclusionText].join(', '),
  };
}

/** Describes each field group that `settings` has, by group name. */
export function describeSettingsGroups(settings: SettingsContent): Map<string, SettingText> {
  const preferenceTexts: Record<keyof Preferences, SettingText> = {
    theme: { label: 'Theme', valueText: THEME_LABELS[settings.theme] },
    sort: { label: 'Default sort', valueText: SORT_LABELS[settings.sort] },
    widgetTripId: {
      label: 'Widget trip',
      valueText: settings.widgetTripId ? 'A pinned trip' : 'Automatic',
    },
    weekStart: { label: 'Week start', valueText: WEEK_START_LABELS[settings.weekStart] },
    hemisphere: { label: 'Seasons', valueText: HEMISPHERE_LABELS[settings.hemisphere] },
  };
  const texts = new Map(Object.entries(preferenceTexts));
  for (const [countryCode, year] of Object.entries(settings.visitedCountries)) {
    texts.set(getEntryGroup('visitedCountries', countryCode), {
      label: getCountry(countryCode).name,
      valueText: year === null ? 'Visited' : `Visited in ${year}`,
    });
  }
  for (const [id, limit] of Object.entries(settings.stayLimits)) {
    texts.set(getEntryGroup('stayLimits', id), describeStayLimit(limit));
  }
  return texts;
}
