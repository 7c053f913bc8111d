import type { Settings, SettingsContent } from '@/lib/settings/settings';
import { SETTINGS_DOCUMENT, type SettingsRecord } from '@/lib/settings/settingsDocument';
import { SETTINGS_GROUPING } from '@/lib/settings/settingsGroups';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { createPendingRecord, type EditContext } from '@/lib/storage/localRecord';

import { createDocumentStore, type DocumentStore } from './documentStore';

type SettingsChanges = Partial<SettingsContent>;

export interface SettingsStore extends DocumentStore<SettingsRecord> {
  /**
   * Saves the groups that `changes` alters. To change an entry of a map, pass a function: it runs
   * once all earlier writes have settled, so it sees the current settings.
   */
  updateSettings(
    changes: SettingsChanges | ((settings: Settings) => SettingsChanges),
  ): Promise<void>;
}

export function createSettingsStore(
  storage: KeyValueStorage,
  getEditContext: () => EditContext,
): SettingsStore {
  const store = createDocumentStore(storage, SETTINGS_DOCUMENT);

  function applyChanges(record: SettingsRecord, changes: SettingsChanges): SettingsRecord {
    const settings = { ...record.value, ...changes };
    const editedGroups = SETTINGS_GROUPING.listDifferentGroups(record.value, settings);
    if (editedGroups.length === 0) return record;
    const { ownerId, now } = getEditContext();
    return { ...createPendingRecord(settings, editedGroups, record, now), ownerId };
  }

  return {
    ...store,
    updateSettings: (changes) =>
      store.updateDocument((record) =>
        applyChanges(record, typeof changes === 'function' ? changes(record.value) : changes),
      ),
  };
}
