import { createTestBackup } from '@/tests/support/backups';
import { createTestTrip } from '@/tests/support/trips';

import { BackupTooLargeError, createBackupFile } from '../createBackupFile';

it('rejects a backup whose UTF-8 size exceeds the 100 MB that a restore accepts', async () => {
  const trips = Array(12_500).fill(createTestTrip({ notes: '🌸'.repeat(2000) }));

  await expect(createBackupFile(createTestBackup(trips))).rejects.toThrow(BackupTooLargeError);
}, 30_000);
