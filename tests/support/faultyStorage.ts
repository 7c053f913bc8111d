import { createSeededRandom } from '@/dev/generateTrips';

/**
 * Wraps `storage` so that the call at `faultIndex` rejects. A faulty write first applies a seeded
 * subset of its batch, as a non-atomic `multiSet` can. With `faultType` 'interruption', every later
 * call rejects without effect, as if the process had been killed.
 */
export function createFaultyStorage(storage, { faultIndex, faultType, seed }) {
  const getRandomInteger = createSeededRandom(seed);
  let callCount = 0;

  function wrapMethod(methodName, { isWrite }) {
    return async (batch) => {
      const callIndex = callCount++;
      const isInterrupted = faultType === 'interruption' && callIndex > faultIndex;
      if (callIndex !== faultIndex && !isInterrupted) return storage[methodName](batch);

      if (isWrite && !isInterrupted) {
        const appliedItems = batch.filter(() => getRandomInteger(2) === 0);
        if (appliedItems.length > 0) await storage[methodName](appliedItems);
      }
      throw new Error(`injected ${faultType} in ${methodName}`);
    };
  }

  return {
    getAllKeys: wrapMethod('getAllKeys', { isWrite: false }),
    getItem: wrapMethod('getItem', { isWrite: false }),
    multiGet: wrapMethod('multiGet', { isWrite: false }),
    multiSet: wrapMethod('multiSet', { isWrite: true }),
    multiRemove: wrapMethod('multiRemove', { isWrite: true }),
    getCallCount: () => callCount,
  };
}
