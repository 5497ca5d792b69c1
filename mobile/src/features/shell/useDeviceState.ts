import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/servicesContext';
import { useNetworkStore } from '@/stores/networkStore';

/** Passes the connection and foreground state on to the network store and TanStack Query. */
export function useDeviceState(): void {
  const { network } = useServices();
  useEffect(
    () =>
      network.subscribe((isOnline) => {
        useNetworkStore.setState({ isOnline });
        onlineManager.setOnline(isOnline);
      }),
    [network],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
