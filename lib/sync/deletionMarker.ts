import { createPendingMarker, getNextMarker } from '@/lib/storage/localRecord';

import { CloudError } from './cloudError';
import type { CycleContext, LocalReplica } from './cycleContext';
import { RESET_PULL_STATE } from './sessionDocument';

/**
 * Marks every record as pending, so that a cancelled account deletion loses nothing. The next pull
 * clears the marker of each record that is still on the server.
 */
export async function queueFullUpload(replica: LocalReplica): Promise<void> {
  await replica.updateSession(RESET_PULL_STATE);
  await replica.updateTrips((records) => ({
    writes: [...records.values()]
      .filter(({ pending }) => !pending)
      .map((record) => ({ ...record, pending: createPendingMarker(record.value) })),
    purgedIds: [],
  }));
  await replica.updateSettings((record) =>
    record.value.updatedAt > 0 ? { ...record, pending: getNextMarker(record) } : record,
  );
}

/** Rejects with `accountDeleting` if a device has started to delete the account. */
export async function assertAccountIsActive({ connection, replica }: CycleContext): Promise<void> {
  if (await connection.checkHasDeletionMarker()) {
    await queueFullUpload(replica);
    throw new CloudError('accountDeleting');
  }
  await replica.updateSession({ isUserDeletionSent: false });
}
