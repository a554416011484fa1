import { useTranslation } from 'react-i18next';
import { useServices } from './useAppContext';
import { useToast } from './useToast';

/** Returns `copyText(text, successMessage?)`, which reports its result in a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { handoff } = useServices();
  const showToast = useToast();

  return async function copyText(text, successMessage = t('common.copied', { text })) {
    try {
      await handoff.copyText(text);
      showToast({ message: successMessage });
    } catch {
      showToast({ message: t('common.copyFailed') });
    }
  };
}
