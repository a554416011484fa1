import { useTranslation } from 'react-i18next';
import { useStores } from './useAppContext';
import { useToast } from './useToast';

/** Returns `duplicatePalette(paletteId)`, which returns the id of the copy. */
export function useDuplicatePalette() {
  const { t } = useTranslation();
  const { paletteStore } = useStores();
  const showToast = useToast();

  return function duplicatePalette(paletteId) {
    const copyId = paletteStore.getState().duplicatePalette(paletteId, t('palette.copySuffix'));
    showToast({ message: t('palette.duplicated') });
    return copyId;
  };
}
