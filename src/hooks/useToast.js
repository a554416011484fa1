import { useStores } from './useAppContext';

/** Returns `showToast({ message, photoId?, action? })`. */
export function useToast() {
  return useStores().toastStore.getState().showToast;
}
