import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../types';

export function createNetworkStatus(): NetworkStatus {
  const listeners = new Set<() => void>();
  let isOffline = false;

  // The reachability check polls a Google host. configure() drops listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // isConnected is null while the state is unknown.
    isOffline = isConnected === false;
    listeners.forEach(listener => listener());
  });

  return {
    isOffline: () => isOffline,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => {
        listeners.delete(onChange);
      };
    },
  };
}
