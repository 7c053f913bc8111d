import { TimeoutError, withTimeout } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';

import { CloudError, getErrorCode, type CloudErrorCode } from '@/lib/sync/cloudError';
import { REQUEST_TIMEOUT_MS } from '@/lib/sync/timing';

const ERROR_CODES: Record<string, CloudErrorCode> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredential',
  'auth/invalid-email': 'invalidEmail',
  'auth/invalid-refresh-token': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/network-request-failed': 'offline',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/quota-exceeded': 'quotaExceeded',
  'auth/requires-recent-login': 'sessionExpired',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-mismatch': 'sessionExpired',
  'auth/user-not-found': 'invalidCredential',
  'auth/user-token-expired': 'sessionExpired',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'invalidCredential',
  'deadline-exceeded': 'offline',
  'permission-denied': 'permissionDenied',
  'resource-exhausted': 'quotaExceeded',
  unauthenticated: 'sessionExpired',
  unavailable: 'offline',
};

function classifyError(error: unknown): CloudErrorCode {
  if (error instanceof TimeoutError) return 'offline';
  if (error instanceof FirebaseError) return ERROR_CODES[error.code] ?? 'serverError';
  return getErrorCode(error);
}

/** Runs an SDK call with a timeout, because an offline write never settles. Rejects with `CloudError`. */
export async function runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(request, REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw new CloudError(classifyError(error), error);
  }
}
