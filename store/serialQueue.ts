import { limitAsync } from 'es-toolkit';

type Task = () => Promise<void>;

/** Returns a function that runs tasks one at a time in call order, even after one rejects. */
export function createSerialQueue(): (task: Task) => Promise<void> {
  return limitAsync((task: Task) => task(), 1);
}
