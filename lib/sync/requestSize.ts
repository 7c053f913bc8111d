import { isTimeout } from './cloudError';

/** Calls `sendRequest` with the number of documents that it may transfer. */
type SizedRequestRunner = <Result>(
  sendRequest: (size: number) => Promise<Result>,
) => Promise<Result>;

export interface SizedRequestRunners {
  runPageRequest: SizedRequestRunner;
  runBatchRequest: SizedRequestRunner;
}

const MAX_PAGE_SIZE = 500;
export const MAX_BATCH_SIZE = 200;
const MIN_SIZE = 5;

/** Halves the size after each timeout, so that a retry can succeed on a slow connection. */
function createRunner(initialSize: number): SizedRequestRunner {
  let size = initialSize;
  return async (sendRequest) => {
    try {
      return await sendRequest(size);
    } catch (error) {
      if (isTimeout(error)) size = Math.max(MIN_SIZE, Math.floor(size / 2));
      throw error;
    }
  };
}

export function createSizedRequestRunners(): SizedRequestRunners {
  return {
    runPageRequest: createRunner(MAX_PAGE_SIZE),
    runBatchRequest: createRunner(MAX_BATCH_SIZE),
  };
}
