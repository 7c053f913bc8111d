/** The device's storage refused an operation, usually because it is full. */
export class StorageError extends Error {
  override name = 'StorageError';

  constructor(cause: unknown) {
    super(`storage operation failed with ${String(cause)}`, { cause });
  }
}

/** Rejects with a `StorageError` if `operation` fails, so `operation` must do nothing but I/O. */
export async function runStorageOperation<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new StorageError(error);
  }
}
