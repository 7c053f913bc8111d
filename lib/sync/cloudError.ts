import { TimeoutError } from 'es-toolkit';

import { StorageError } from '@/lib/errors/storageError';

export type CloudErrorCode =
  | 'accountDeleting'
  | 'accountDisabled'
  | 'deletionCancelled'
  | 'emailInUse'
  | 'invalidCredential'
  | 'invalidEmail'
  | 'offline'
  | 'permissionDenied'
  | 'quotaExceeded'
  | 'recordRejected'
  | 'serverError'
  | 'sessionExpired'
  | 'storageFailed'
  | 'tooManyRequests'
  | 'tooManyStayLimits'
  | 'unknown'
  | 'weakPassword';

export class CloudError extends Error {
  override name = 'CloudError';
  readonly code: CloudErrorCode;

  constructor(code: CloudErrorCode, cause?: unknown) {
    super(`cloud request failed with code ${code}`, { cause });
    this.code = code;
  }
}

export function getErrorCode(error: unknown): CloudErrorCode {
  if (error instanceof CloudError) return error.code;
  return error instanceof StorageError ? 'storageFailed' : 'unknown';
}

export function isTimeout(error: unknown): boolean {
  return error instanceof CloudError && error.cause instanceof TimeoutError;
}
