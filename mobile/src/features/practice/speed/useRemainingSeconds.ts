import { useEffect, useState } from 'react';

import { SPEED_ROUND_SECONDS } from './speedRules';

const POLL_INTERVAL_MS = 100;

/** Derived from `getActiveMs` on each poll, so a late timer does not lengthen the round. */
export function useRemainingSeconds(getActiveMs: () => number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(SPEED_ROUND_SECONDS);
  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil(SPEED_ROUND_SECONDS - getActiveMs() / 1000))),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [getActiveMs]);
  return remainingSeconds;
}
