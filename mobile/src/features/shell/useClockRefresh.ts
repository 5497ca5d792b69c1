import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/providers/accountContext';
import { invalidateTables } from '@/providers/queryClient';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Reads again what changes with no write: phrases fall due, and the day ends at midnight. */
export function useClockRefresh(): void {
  const { queryClient } = useAccount();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      timer = setTimeout(
        refreshQueries,
        MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE),
      );
    }
    function refreshQueries(): void {
      clearTimeout(timer);
      invalidateTables(queryClient, new Set(['phrases', 'sessions']));
      scheduleRefresh();
    }
    scheduleRefresh();
    const unsubscribe = focusManager.subscribe(refreshQueries);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [queryClient]);
}
