import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import { STAY_LIMIT_BOUNDS } from '@/lib/settings/stayLimit';
import { formatCount, formatNumber } from '@/lib/text/formatCount';

import { getErrorCode, type CloudErrorCode } from './cloudError';
import type { SyncProgress } from './cycleContext';
import type { SyncStatus } from './syncEngine';

dayjs.extend(relativeTime);

const JUST_NOW_MS = 60_000;

export const SYNC_STATUS_LABELS: Record<SyncStatus, string> = {
  idle: 'Up to date',
  syncing: 'Syncing…',
  offline: 'Offline',
  error: 'Couldn’t sync',
};

export const CLOUD_ERROR_MESSAGES: Record<CloudErrorCode, string> = {
  accountDeleting:
    'This account is being deleted, so syncing has stopped. The trips on this phone are safe.',
  accountDisabled: 'This account has been disabled. The trips on this phone still work.',
  deletionCancelled: 'The deletion was cancelled on another device, so the account has been kept.',
  emailInUse: 'There’s already an account with this address. Sign in instead.',
  invalidCredential: 'That email and password don’t match. Check them and try again.',
  invalidEmail: 'That doesn’t look like an email address. Check it and try again.',
  offline: 'Daybound couldn’t connect. Check your connection and try again.',
  permissionDenied:
    'The server denied permission to sync. Your changes are safe on this phone, and Daybound will keep trying.',
  quotaExceeded: 'The server is too busy right now. Try again later.',
  recordRejected:
    'The server refused some of your changes. They’re safe on this phone, and Daybound will keep trying.',
  serverError: 'The server isn’t responding. Try again in a few minutes.',
  sessionExpired: 'Your sign-in has expired. Sign in again to carry on syncing.',
  storageFailed: 'Daybound couldn’t save to this phone. Free up some space and try again.',
  tooManyRequests: 'Too many attempts. Wait a few minutes and try again.',
  tooManyStayLimits: `Your settings can’t sync with more than ${STAY_LIMIT_BOUNDS.limitCount} stay limits. Delete the ones you don’t need.`,
  unknown: 'Something went wrong. Please try again.',
  weakPassword: 'That password is too easy to guess. Choose a longer one.',
};

export function getCloudErrorMessage(error: unknown): string {
  return CLOUD_ERROR_MESSAGES[getErrorCode(error)];
}

export function formatLastSync(lastSyncedAt: number | null, now: number): string {
  if (lastSyncedAt === null) return 'Not synced yet';
  if (now - lastSyncedAt < JUST_NOW_MS) return 'Last synced just now';
  return `Last synced ${dayjs(lastSyncedAt).from(now)}`;
}

export function formatPendingCount(pendingCount: number): string {
  return `${formatCount(pendingCount, 'change')} waiting to sync`;
}

export function formatSyncProgress(progress: SyncProgress): string {
  return progress.direction === 'download'
    ? `${formatCount(progress.completedCount, 'trip')} downloaded`
    : `${formatNumber(progress.completedCount)} of ${formatCount(progress.totalCount, 'trip')} uploaded`;
}
