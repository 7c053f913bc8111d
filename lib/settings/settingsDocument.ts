import { z } from 'zod';

import { pendingMarkerSchema, type LocalRecord } from '@/lib/storage/localRecord';
import type { StoredDocument } from '@/lib/storage/storedDocument';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

export interface SettingsRecord extends LocalRecord<Settings> {
  ownerId: string | null;
}

export const SETTINGS_DOCUMENT: StoredDocument<SettingsRecord> = {
  name: 'settings',
  kind: 'settingsRecord',
  schema: z.object({
    value: settingsSchema,
    pending: pendingMarkerSchema.nullable(),
    ownerId: z.string().nullable(),
  }),
  defaultValue: { value: DEFAULT_SETTINGS, pending: null, ownerId: null },
};
