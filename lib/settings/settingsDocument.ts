import { createLocalRecordSchema, type LocalRecord } from '@/lib/storage/localRecord';
import type { StoredDocument } from '@/lib/storage/storedDocument';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

export const SETTINGS_DOCUMENT: StoredDocument<LocalRecord<Settings>> = {
  name: 'settings',
  schema: createLocalRecordSchema(settingsSchema),
  defaultValue: { value: DEFAULT_SETTINGS, pending: null },
};
