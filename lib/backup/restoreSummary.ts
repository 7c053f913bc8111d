import { compact } from 'es-toolkit';

import { formatCount } from '@/lib/text/formatCount';
import { formatList } from '@/lib/text/formatList';

import type { RestoreItem } from './restoreItems';
import { SETTINGS_CHOICE_ID, type RestoreChoices } from './restorePlan';

const MAX_BUTTON_LABEL_COUNT = 2;

/** What a restore changes. */
interface RestoreSummary {
  tripCount: number;
  hasVisitedCountries: boolean;
  hasStayLimits: boolean;
  hasPreferences: boolean;
}

export function summarizeRestore(
  selectedItems: readonly RestoreItem[],
  choices: RestoreChoices,
): RestoreSummary {
  const difference = selectedItems.find(({ id }) => id === SETTINGS_CHOICE_ID)?.difference;
  const isReplaced = choices.get(SETTINGS_CHOICE_ID) === 'replace';
  const groups = (isReplaced ? difference?.differentGroups : difference?.newerGroups) ?? [];
  const countryCount = groups.filter((group) => group.startsWith('visitedCountries')).length;
  const limitCount = groups.filter((group) => group.startsWith('stayLimits')).length;
  return {
    tripCount: selectedItems.filter(({ trip }) => trip).length,
    hasVisitedCountries: countryCount > 0,
    hasStayLimits: limitCount > 0,
    hasPreferences: groups.length > countryCount + limitCount,
  };
}

function listLabels(summary: RestoreSummary): string[] {
  return compact([
    summary.tripCount > 0 && formatCount(summary.tripCount, 'trip'),
    summary.hasVisitedCountries && 'your visited countries',
    summary.hasStayLimits && 'your stay limits',
    summary.hasPreferences && 'your settings',
  ]);
}

export function formatRestoreButton(summary: RestoreSummary): string {
  const labels = listLabels(summary);
  return labels.length > MAX_BUTTON_LABEL_COUNT
    ? `Restore ${labels[0]} and more`
    : `Restore ${formatList(labels)}`;
}

export function describeRestoreResult(summary: RestoreSummary): string {
  return `Daybound restored ${formatList(listLabels(summary))} from your backup.`;
}
