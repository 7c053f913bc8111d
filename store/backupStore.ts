import type { Backup } from '@/lib/backup/backupFormat';
import {
  BACKUP_STATUS_DOCUMENT,
  findFirstChangeAt,
  getReminderCursor,
  listBackupItems,
  type BackupStatus,
} from '@/lib/backup/backupStatus';
import {
  compareSettings,
  compareTrips,
  type SettingsDifference,
  type TripComparison,
} from '@/lib/backup/compareBackup';
import { createBackupFile } from '@/lib/backup/createBackupFile';
import { planRestore, restoreSettings, type RestoreChoices } from '@/lib/backup/restorePlan';
import type { ProgressListener } from '@/lib/batches';
import type { FileService } from '@/lib/files/fileService';
import { hasTravelHistory } from '@/lib/settings/settingsGroups';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { EditContext, Versioned } from '@/lib/storage/localRecord';

import { createDocumentStore, type DocumentStore } from './documentStore';
import type { SettingsStore } from './settingsStore';
import type { TripStore } from './tripStore';

export interface RestorePreview extends TripComparison {
  settingsDifference: SettingsDifference | null;
}

export interface BackupStore extends DocumentStore<BackupStatus> {
  /**
   * Hands a backup to the share sheet, which does not report whether the file was saved. Pass the
   * result to `recordBackup` once the user confirms that it was.
   */
  shareBackup(onProgress?: ProgressListener): Promise<BackupStatus>;
  recordBackup(status: BackupStatus): Promise<void>;
  previewRestore(backup: Backup): RestorePreview;
  /** Idempotent, so an interrupted restore is completed by running it again. */
  restoreBackup(
    backup: Backup,
    onProgress?: ProgressListener,
    choices?: RestoreChoices,
  ): Promise<void>;
  dismissReminder(): Promise<void>;
  /** Stores `firstChangeAt` once, so that repeated edits of one field cannot postpone the reminder. */
  recordFirstChange(): Promise<void>;
}

export function createBackupStore(
  storage: KeyValueStorage,
  files: FileService,
  tripStore: TripStore,
  settingsStore: SettingsStore,
  getEditContext: () => EditContext,
): BackupStore {
  const store = createDocumentStore(storage, BACKUP_STATUS_DOCUMENT);

  function listItems(): Versioned[] {
    return listBackupItems(tripStore.getState().trips, settingsStore.getState().value);
  }

  async function shareBackup(onProgress?: ProgressListener): Promise<BackupStatus> {
    const { trips } = tripStore.getState();
    const backup = { createdAt: Date.now(), settings: settingsStore.getState().value, trips };
    const reminderCursor = getReminderCursor(listItems());
    await files.shareTextFile(await createBackupFile(backup, onProgress));
    return { lastBackupAt: backup.createdAt, reminderCursor };
  }

  function recordBackup(status: BackupStatus): Promise<void> {
    return store.updateDocument(() => status);
  }

  function previewRestore(backup: Backup): RestorePreview {
    const context = getEditContext();
    const { unreadableRecords } = tripStore.getState();
    return {
      ...compareTrips(backup, tripStore.getRecords(), unreadableRecords, context),
      settingsDifference: compareSettings(backup, settingsStore.getState().value, context.now),
    };
  }

  /** A restored file that holds everything on the phone counts as the phone's last backup. */
  function getRestoredStatus(status: BackupStatus, backup: Backup): BackupStatus {
    if (backup.createdAt <= (status.lastBackupAt ?? 0)) return status;
    const { identicalTrips, settingsDifference } = previewRestore(backup);
    if (identicalTrips.length < tripStore.getState().trips.length) return status;
    if (settingsDifference && hasTravelHistory(settingsDifference.currentValue)) return status;
    return { lastBackupAt: backup.createdAt, reminderCursor: getReminderCursor(listItems()) };
  }

  async function restoreBackup(
    backup: Backup,
    onProgress?: ProgressListener,
    choices: RestoreChoices = new Map(),
  ): Promise<void> {
    await tripStore.applyChanges(
      (records, context) => planRestore(previewRestore(backup), choices, records, context),
      onProgress,
    );
    await settingsStore.updateDocument((record) => {
      const context = getEditContext();
      const difference = compareSettings(backup, record.value, context.now);
      return difference ? restoreSettings(record, difference, choices, context) : record;
    });
    await store.updateDocument((status) => getRestoredStatus(status, backup));
  }

  function dismissReminder(): Promise<void> {
    const reminderCursor = getReminderCursor(listItems());
    return store.updateDocument(({ lastBackupAt }) => ({ lastBackupAt, reminderCursor }));
  }

  function recordFirstChange(): Promise<void> {
    return store.updateDocument((status) => {
      // With no cursor, the unedited fields of a trip still hold the time of its creation.
      if (status.reminderCursor === 0 || status.firstChangeAt !== undefined) return status;
      const firstChangeAt = findFirstChangeAt(listItems(), status);
      return firstChangeAt === null ? status : { ...status, firstChangeAt };
    });
  }

  return {
    ...store,
    shareBackup,
    recordBackup,
    previewRestore,
    restoreBackup,
    dismissReminder,
    recordFirstChange,
  };
}
