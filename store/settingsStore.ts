import type { Settings } from '@/lib/settings/settings';
import { SETTINGS_DOCUMENT } from '@/lib/settings/settingsDocument';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { createPendingRecord, type EditContext, type LocalRecord } from '@/lib/storage/localRecord';

import { createDocumentStore, type DocumentStore } from './documentStore';

export interface SettingsStore extends DocumentStore<LocalRecord<Settings>> {
  updateSettings(changes: Partial<Omit<Settings, 'updatedAt'>>): Promise<void>;
}

export function createSettingsStore(
  storage: KeyValueStorage,
  getEditContext: () => EditContext,
): SettingsStore {
  const store = createDocumentStore(storage, SETTINGS_DOCUMENT);
  return {
    ...store,
    updateSettings: (changes) =>
      store.updateDocument((record) =>
        createPendingRecord({ ...record.value, ...changes }, record, getEditContext().now),
      ),
  };
}
