export interface Stopwatch {
  setRunning: (isRunning: boolean) => void;
  getElapsedMs: () => number;
}

/** Starts stopped. It reads the monotonic clock, so a change of the device's time has no effect. */
export function createStopwatch(): Stopwatch {
  let accumulatedMs = 0;
  let startTime: number | null = null;

  function getElapsedMs(): number {
    return accumulatedMs + (startTime === null ? 0 : performance.now() - startTime);
  }

  function setRunning(isRunning: boolean): void {
    accumulatedMs = getElapsedMs();
    startTime = isRunning ? performance.now() : null;
  }

  return { setRunning, getElapsedMs };
}
