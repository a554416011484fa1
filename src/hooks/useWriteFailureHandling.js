import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices, useStores } from './useAppContext';
import { useToast } from './useToast';

/** Reports a failed write on any screen, and retries when the app leaves or returns. */
export function useWriteFailureHandling() {
  const { t } = useTranslation();
  const { appState } = useServices();
  const { storageStatusStore, flushWrites } = useStores();
  const showToast = useToast();
  const hasWriteFailed = useStore(storageStatusStore, (state) => state.hasWriteFailed);

  useEffect(() => {
    if (!hasWriteFailed) return undefined;
    showToast({ message: t('storage.writeFailedToast') });
    return appState.subscribe(flushWrites);
  }, [hasWriteFailed, showToast, t, appState, flushWrites]);
}
