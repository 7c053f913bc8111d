import { createBackupFile } from '@/lib/backup/createBackupFile';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

import { NOW } from './trips';

export function createTestBackup(trips, fields = {}) {
  return { createdAt: Date.parse(NOW), settings: DEFAULT_SETTINGS, trips, ...fields };
}

export async function createBackupText(trips, fields = {}) {
  return (await createBackupFile(createTestBackup(trips, fields))).text;
}
