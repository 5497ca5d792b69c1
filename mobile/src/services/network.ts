import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  /** Calls `listener` with the current state and with each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetwork: Network = {
  subscribe(listener) {
    // isInternetReachable is false on a LAN without internet, where the server may still answer.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
