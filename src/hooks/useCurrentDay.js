import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { useServices } from './useAppContext';

const getCurrentDayMs = () => startOfDay(Date.now()).getTime();

/** Returns the start of the local day, so that "Today" is re-evaluated when the app returns. */
export function useCurrentDay() {
  return useSyncExternalStore(useServices().appState.subscribe, getCurrentDayMs);
}
