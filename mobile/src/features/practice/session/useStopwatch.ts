import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createStopwatch } from './stopwatch';

/** Returns a getter of the milliseconds spent in the foreground while `isRunning`. */
export function useStopwatch(isRunning: boolean): () => number {
  const [stopwatch] = useState(createStopwatch);
  useEffect(() => {
    stopwatch.setRunning(isRunning && focusManager.isFocused());
    return focusManager.subscribe((isForeground) =>
      stopwatch.setRunning(isRunning && isForeground),
    );
  }, [isRunning, stopwatch]);
  return stopwatch.getElapsedMs;
}
