import { getErrorCode } from './cloudError';
import type { CloudService } from './cloudService';
import type { CycleContext } from './cycleContext';
import { queueFullUpload } from './deletionMarker';
import { pullChangedTrips, pullSettings, pullUnreadableTrips } from './pull';
import type { Account } from './sessionDocument';

/** Why the account may hold data that the device lacks. */
export type DeletionRisk = { type: 'pullFailed' } | { type: 'unreadable'; documentCount: number };

export interface DeletionRequest {
  account: Account;
  password: string;
  /** True once the user has agreed to delete the account despite a `DeletionRisk`. */
  isRiskAccepted: boolean;
}

/** Returns whether an earlier `deleteUser` succeeded although its response was lost. */
async function checkIsUserDeleted({ connection, replica }: CycleContext): Promise<boolean> {
  try {
    await connection.fetchServerTime(true);
    return false;
  } catch (error) {
    if (getErrorCode(error) === 'sessionExpired' && replica.getSession().isUserDeletionSent)
      return true;
    throw error;
  }
}

/** Returns null if the device now holds everything that the account does. */
async function pullAllDocuments(context: CycleContext): Promise<DeletionRisk | null> {
  const { connection, logger, replica } = context;
  try {
    await pullUnreadableTrips(context);
    await pullChangedTrips(context, await connection.fetchServerTime(false));
    await pullSettings(context);
  } catch (error) {
    logger.logError('pullAllDocuments', error);
    return { type: 'pullFailed' };
  }
  const documentCount = replica.getSession().skippedIds.length;
  return documentCount > 0 ? { type: 'unreadable', documentCount } : null;
}

/**
 * Deletes the documents, then the user. Returns a risk that the user must accept first, or null once
 * the user is deleted. After a failure it can be run again, or the deletion can be cancelled.
 */
export async function deleteCloudAccount(
  cloud: CloudService,
  context: CycleContext,
  { account, password, isRiskAccepted }: DeletionRequest,
): Promise<DeletionRisk | null> {
  const { connection, replica } = context;
  if (await checkIsUserDeleted(context)) return null;
  await cloud.reauthenticate(account, password);
  const risk = await pullAllDocuments(context);
  if (risk && !isRiskAccepted) return risk;

  await connection.writeDeletionMarker();
  // Another device can write until the marker exists.
  const lateRisk = await pullAllDocuments(context);
  if (lateRisk && !isRiskAccepted) return lateRisk;

  await queueFullUpload(replica);
  await context.runBatchRequest((pageSize) => connection.deleteAllDocuments(pageSize));
  await replica.updateSession({ isUserDeletionSent: true });
  await cloud.deleteUser(account);
  return null;
}

export async function cancelAccountDeletion({ connection }: CycleContext): Promise<void> {
  // The cached token of a deleted user could still remove the marker, so it must be refreshed.
  await connection.fetchServerTime(true);
  await connection.removeDeletionMarker();
}
