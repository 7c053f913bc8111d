/**
 * Calls `onTick` now and whenever the system clock is `offsetMs` past a multiple of `intervalMs`,
 * until the returned function is called. Unlike `setInterval`, it does not drift.
 */
export function startTicker(intervalMs: number, onTick: () => void, offsetMs = 0): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function runTick(): void {
    timer = setTimeout(runTick, intervalMs - ((Date.now() - offsetMs) % intervalMs));
    onTick();
  }

  runTick();
  return () => clearTimeout(timer);
}
