import { create } from 'zustand';

export const useNetworkStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.isOnline);
}
