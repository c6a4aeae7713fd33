import { useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';

export function useIsOffline(): boolean {
  const { networkStatus } = useServices();
  return useSyncExternalStore(networkStatus.subscribe, networkStatus.isOffline);
}
