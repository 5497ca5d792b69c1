import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/providers/accountContext';
import { useIsOnline } from '@/stores/networkStore';

/** Syncs at launch, on reconnect and on foreground. The engine itself syncs after each write. */
export function useSyncTriggers(): void {
  const { syncEngine } = useAccount();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) {
      return;
    }
    void syncEngine.requestSync();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) {
        void syncEngine.requestSync();
      }
    });
  }, [isOnline, syncEngine]);
}
