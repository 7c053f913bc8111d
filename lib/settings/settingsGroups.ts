import { isEqual, omitBy, pickBy, union } from 'es-toolkit';

import type { FieldGrouping } from '@/lib/storage/fieldGroups';

import type { Settings, SettingsContent } from './settings';

/** The fields in which each entry is a group. Every other setting is one group, named as its field. */
export const MAP_FIELDS = ['visitedCountries', 'stayLimits'] as const;
type MapField = (typeof MAP_FIELDS)[number];
export type Preferences = Omit<SettingsContent, MapField>;

/** The key of `fieldUpdatedAt` that holds the time of the account's last Delete all data. */
export const CLEARED_AT_KEY = 'clearedAt';

export function getEntryGroup(field: MapField, key: string): string {
  return `${field}:${key}`;
}

function pickPreferences(settings: SettingsContent): Preferences {
  const { theme, sort, widgetTripId, weekStart, hemisphere } = settings;
  return { theme, sort, widgetTripId, weekStart, hemisphere };
}

function listDifferentKeys(
  first: Record<string, unknown>,
  second: Record<string, unknown>,
): string[] {
  return union(Object.keys(first), Object.keys(second)).filter(
    (key) => !isEqual(first[key], second[key]),
  );
}

export const SETTINGS_GROUPING: FieldGrouping<SettingsContent> = {
  listDifferentGroups: (first, second) => [
    ...listDifferentKeys(pickPreferences(first), pickPreferences(second)),
    ...MAP_FIELDS.flatMap((field) =>
      listDifferentKeys(first[field], second[field]).map((key) => getEntryGroup(field, key)),
    ),
  ],

  copyGroups(target, source, groups) {
    /** An entry that `source` lacks is removed. */
    function copyEntries(field: MapField): object {
      const isCopied = (_: unknown, key: string): boolean =>
        groups.includes(getEntryGroup(field, key));
      return { ...omitBy(target[field], isCopied), ...pickBy(source[field], isCopied) };
    }

    return {
      ...target,
      ...pickBy(pickPreferences(source), (_, field) => groups.includes(field)),
      visitedCountries: copyEntries('visitedCountries'),
      stayLimits: copyEntries('stayLimits'),
    };
  },
};

/** Returns whether `settings` name a visited country or a stay limit, even a removed one. */
export function hasTravelHistory(settings: Settings): boolean {
  const groups = Object.keys(settings.fieldUpdatedAt);
  return MAP_FIELDS.some(
    (field) =>
      Object.keys(settings[field]).length > 0 || groups.some((group) => group.startsWith(field)),
  );
}
