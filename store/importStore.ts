import type { ProgressListener } from '@/lib/batches';
import type { TextFileResult } from '@/lib/files/pickTextFile';
import {
  countKeptTrips,
  listApplicableUpdates,
  planImport,
  planUndo,
  revertVisitedCountries,
} from '@/lib/imports/importChanges';
import type { ImportCounts, ImportPlan } from '@/lib/imports/importPlan';

import type { SettingsStore } from './settingsStore';
import type { TripStore } from './tripStore';

export interface ImportStore {
  /** Idempotent, so an interrupted import is completed by running it again. */
  saveImport(plan: ImportPlan, onProgress?: ProgressListener): Promise<ImportCounts>;
  /** Idempotent. Resolves to the number of trips that stay because they have changed since. */
  undoImport(plan: ImportPlan, onProgress?: ProgressListener): Promise<number>;
  /** Holds a backup that was picked under Import, as it is too large for a route parameter. */
  setPendingBackup(file: TextFileResult): void;
  /** Returns the pending backup, and releases it. */
  takePendingBackup(): TextFileResult | null;
}

export function createImportStore(tripStore: TripStore, settingsStore: SettingsStore): ImportStore {
  let pendingBackup: TextFileResult | null = null;

  return {
    async saveImport(plan, onProgress) {
      let updateCount = 0;
      await tripStore.applyChanges((records, context) => {
        updateCount = listApplicableUpdates(plan, records, context).length;
        return planImport(plan, records, context);
      }, onProgress);
      await settingsStore.updateSettings(({ visitedCountries }) => ({
        visitedCountries: { ...visitedCountries, ...plan.visitedCountries },
      }));
      const countryCount = Object.keys(plan.visitedCountries).length;
      return { additionCount: plan.additions.length, updateCount, countryCount };
    },

    async undoImport(plan, onProgress) {
      await tripStore.applyChanges(
        (records, context) => planUndo(plan, records, context),
        onProgress,
      );
      await settingsStore.updateSettings(({ visitedCountries }) => ({
        visitedCountries: revertVisitedCountries(plan, visitedCountries),
      }));
      return countKeptTrips(plan, tripStore.getRecords());
    },

    setPendingBackup(file) {
      pendingBackup = file;
    },

    takePendingBackup() {
      const file = pendingBackup;
      pendingBackup = null;
      return file;
    },
  };
}
