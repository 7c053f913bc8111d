import { useMemo } from 'react';

import { listBackupItems } from '@/lib/backup/backupStatus';
import type { Versioned } from '@/lib/storage/localRecord';
import { useSettings, useTrips } from '@/store/hooks';

export function useBackupItems(): readonly Versioned[] {
  const trips = useTrips();
  const settings = useSettings();
  return useMemo(() => listBackupItems(trips, settings), [trips, settings]);
}
