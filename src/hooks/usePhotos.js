import { useMemo } from 'react';
import { useStore } from 'zustand';
import { selectPhotos } from '../stores/photoStore';
import { useStores } from './useAppContext';

/** Returns the reference photos, newest first. */
export function usePhotos() {
  const state = useStore(useStores().photoStore);
  return useMemo(() => selectPhotos(state), [state]);
}
