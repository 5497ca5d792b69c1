interface Backoff {
  firstDelayMs: number;
  maxDelayMs: number;
}

/** Doubles with each failure. The jitter keeps devices from all returning at once after an outage. */
export function getRetryDelayMs(failureCount: number, backoff: Backoff): number {
  const delayMs = Math.min(backoff.maxDelayMs, backoff.firstDelayMs * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
