import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { isReminderDue } from '@/lib/backup/backupStatus';
import { useToday } from '@/store/hooks';
import { useServices, useStores } from '@/store/StoreProvider';

import { useBackupItems } from './useBackupItems';

export function useIsReminderDue(): boolean {
  const { logger } = useServices();
  const { backupStore } = useStores();
  const status = useStore(backupStore);
  const items = useBackupItems();
  const today = useToday();

  useEffect(() => {
    backupStore.recordFirstChange().catch((error) => logger.logError('recordFirstChange', error));
  }, [backupStore, items, logger]);

  return useMemo(() => isReminderDue(items, status, today), [items, status, today]);
}
