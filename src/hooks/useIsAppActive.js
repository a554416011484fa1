import { useSyncExternalStore } from 'react';
import { useServices } from './useAppContext';

export function useIsAppActive() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}
