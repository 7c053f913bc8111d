import type { CloudErrorCode } from './cloudError';
import type { Session } from './sessionDocument';

/** Both fields are shown in the interface. */
interface SyncNotice {
  title: string;
  description: string;
}

/** Returns null unless sync needs attention. Being offline does not, once a sync has completed. */
export function getSyncNotice(
  errorCode: CloudErrorCode | null,
  { lastSyncedAt, skippedIds }: Session,
): SyncNotice | null {
  if (errorCode === 'sessionExpired') {
    return { title: 'Your sign-in has expired', description: 'Sign in again to carry on syncing.' };
  }
  if (errorCode === 'accountDeleting') {
    return { title: 'Your account is being deleted', description: 'Choose what happens next.' };
  }
  if (errorCode !== null && errorCode !== 'offline') {
    return { title: 'Couldn’t sync', description: 'Your changes are safe on this phone.' };
  }
  if (errorCode === 'offline' && lastSyncedAt === null) {
    return {
      title: 'Your first sync hasn’t finished',
      description: 'It carries on when you’re back online.',
    };
  }
  if (skippedIds.length > 0) {
    return { title: 'Update Daybound', description: 'Part of your account needs a newer version.' };
  }
  return null;
}
