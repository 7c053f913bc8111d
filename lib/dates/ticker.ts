/**
 * Calls `onTick` now and whenever the system clock reaches a multiple of `intervalMs`, until the
 * returned function is called. Unlike `setInterval`, it does not drift.
 */
export function startTicker(intervalMs: number, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function runTick(): void {
    timer = setTimeout(runTick, intervalMs - (Date.now() % intervalMs));
    onTick();
  }

  runTick();
  return () => clearTimeout(timer);
}
