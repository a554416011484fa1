import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PHOTO_MEGAPIXELS } from '../constants/limits';
import { ROUTES } from '../constants/routes';
import { useServices } from './useAppContext';
import { useToast } from './useToast';

/**
 * Opens a picked photo in Photo Sampler. While library access is denied or limited, `importPhoto`
 * sets `restrictedAccess` instead, and the screen shows LibraryAccessNotice.
 */
export function useImportPhoto() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files, photoPicker } = useServices();
  const showToast = useToast();
  const [restrictedAccess, setRestrictedAccess] = useState(null);

  function openPhoto({ uri, width, height }) {
    const megapixels = (width * height) / 1e6;
    if (megapixels <= MAX_PHOTO_MEGAPIXELS) {
      navigation.navigate(ROUTES.photoSampler, { importedUri: uri });
      return;
    }
    files.deleteTemporaryFile(uri);
    const sizes = { megapixels: Math.ceil(megapixels), limit: MAX_PHOTO_MEGAPIXELS };
    showToast({ message: t('import.tooLarge', sizes) });
  }

  async function openPickerResult(photoPromise) {
    try {
      const photo = await photoPromise;
      if (photo) openPhoto(photo);
    } catch {
      showToast({ message: t('import.openFailed') });
    }
  }

  const dismissNotice = () => setRestrictedAccess(null);

  function pickPhoto() {
    dismissNotice();
    return openPickerResult(photoPicker.pickPhoto());
  }

  async function importPhoto() {
    const access = await photoPicker.getLibraryAccess();
    if (access === 'unrestricted') await pickPhoto();
    else setRestrictedAccess(access);
  }

  const resumePendingImport = () => openPickerResult(photoPicker.getPendingPhoto());

  return { importPhoto, pickPhoto, resumePendingImport, restrictedAccess, dismissNotice };
}
