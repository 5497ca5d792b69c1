import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/providers/servicesContext';
import { useIsOnline } from '@/stores/networkStore';

import { revokePendingSessions } from './signOut';

/** Finishes the sign-outs that were made offline: at launch, on reconnect and on foreground. */
export function useSessionRevocation(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) {
      return;
    }
    function revokeSessions(): void {
      revokePendingSessions(services).catch(services.reportError);
    }
    revokeSessions();
    return focusManager.subscribe((isFocused) => isFocused && revokeSessions());
  }, [isOnline, services]);
}
