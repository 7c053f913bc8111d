import { compact, partition } from 'es-toolkit';

import { describeSettingsGroups } from '@/lib/settings/settingsText';
import { formatList } from '@/lib/text/formatList';
import { FIELD_GROUP_TEXT } from '@/lib/trips/fieldGroupText';

import type { BackupTrip } from './backupFormat';
import type { SettingsDifference, TripDifference } from './compareBackup';
import { SETTINGS_CHOICE_ID, type RestoreChoice } from './restorePlan';

const MAX_LISTED_LABEL_COUNT = 3;

/** One field group that differs. Its text is shown in the interface. */
interface GroupComparison {
  label: string;
  currentText: string;
  backupText: string;
  isNewerInBackup: boolean;
}

/** A trip or the settings, as a row of the preview. */
export interface RestoreItem {
  id: string;
  title: string;
  trip?: BackupTrip;
  difference?: TripDifference | SettingsDifference;
  /** A function, so that text is built only for the rows on screen. */
  listComparisons(): GroupComparison[];
}

export function createTripItem(trip: BackupTrip, difference?: TripDifference): RestoreItem {
  function listComparisons(): GroupComparison[] {
    if (!difference) return [];
    return difference.differentGroups.map((group) => {
      const { label, formatValue } = FIELD_GROUP_TEXT[group];
      return {
        label,
        currentText: formatValue(difference.currentValue),
        backupText: formatValue(trip),
        isNewerInBackup: difference.newerGroups.includes(group),
      };
    });
  }

  return { id: trip.id, title: trip.title, trip, difference, listComparisons };
}

export function createSettingsItem(difference: SettingsDifference): RestoreItem {
  function listComparisons(): GroupComparison[] {
    const currentTexts = describeSettingsGroups(difference.currentValue);
    const backupTexts = describeSettingsGroups(difference.backupValue);
    return [...new Map([...currentTexts, ...backupTexts])]
      .filter(([group]) => difference.differentGroups.includes(group))
      .map(([group, { label }]) => ({
        label,
        currentText: currentTexts.get(group)?.valueText ?? 'Not added',
        backupText: backupTexts.get(group)?.valueText ?? 'Not added',
        isNewerInBackup: difference.newerGroups.includes(group),
      }));
  }

  return {
    id: SETTINGS_CHOICE_ID,
    title: 'Countries, limits and settings',
    difference,
    listComparisons,
  };
}

function formatLabels(comparisons: readonly GroupComparison[]): string {
  const labels = comparisons.slice(0, MAX_LISTED_LABEL_COUNT).map(({ label }) => label);
  const remainingCount = comparisons.length - labels.length;
  return formatList(remainingCount > 0 ? [...labels, `${remainingCount} more`] : labels);
}

/** Returns the lines that say what differs, which side is newer, and what `choice` replaces. */
export function describeDifference(item: RestoreItem, choice: RestoreChoice): string[] {
  const [backupGroups, deviceGroups] = partition(
    item.listComparisons(),
    ({ isNewerInBackup }) => isNewerInBackup,
  );
  const devicePrefix = choice === 'replace' ? 'Replaces this phone’s' : 'Newer on this phone';
  return compact([
    backupGroups.length > 0 && `Newer in the backup: ${formatLabels(backupGroups)}`,
    deviceGroups.length > 0 && `${devicePrefix}: ${formatLabels(deviceGroups)}`,
  ]);
}
