import { NewerFormatError } from './newerFormatError';
import { StorageError } from './storageError';

/** Returns `summary` followed by the advice that fits the cause of `error`. */
export function getFailureMessage(summary: string, error: unknown): string {
  if (error instanceof StorageError) return `${summary} Free up some space and try again.`;
  if (error instanceof NewerFormatError) return `${summary} Update Daybound and try again.`;
  return `${summary} Please try again.`;
}
