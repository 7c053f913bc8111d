export type CloudErrorCode =
  | 'accountDisabled'
  | 'emailInUse'
  | 'invalidCredential'
  | 'invalidEmail'
  | 'offline'
  | 'permissionDenied'
  | 'quotaExceeded'
  | 'recordRejected'
  | 'sessionExpired'
  | 'tooManyRequests'
  | 'unknown'
  | 'weakPassword';

export class CloudError extends Error {
  readonly code: CloudErrorCode;

  constructor(code: CloudErrorCode, cause?: unknown) {
    super(`cloud request failed with code ${code}`, { cause });
    this.code = code;
  }
}

export function getErrorCode(error: unknown): CloudErrorCode {
  return error instanceof CloudError ? error.code : 'unknown';
}
