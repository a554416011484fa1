import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices, useStores } from '../../hooks/useAppContext';
import { useToast } from '../../hooks/useToast';

/** Opens the photo and returns it, or null while loading. A failure leaves the screen. */
export function useSamplerPhoto({ photoId, importedUri }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const { photoStore, samplerPhotoStore, trayStore } = useStores();
  const showToast = useToast();

  const reportFailure = useEffectEvent(() => {
    showToast({ message: t('import.openFailed') });
    navigation.goBack();
  });

  useEffect(() => {
    const { openPhoto, closePhoto } = samplerPhotoStore.getState();
    let isCurrent = true;

    async function loadPhoto() {
      await openPhoto(
        importedUri ?? files.getPhotoUri(photoStore.getState().records[photoId].localPath)
      );
    }
    loadPhoto().catch(() => isCurrent && reportFailure());

    return () => {
      isCurrent = false;
      closePhoto();
      trayStore.getState().clearColors();
      if (importedUri) files.deleteTemporaryFile(importedUri);
    };
  }, [photoId, importedUri, files, photoStore, samplerPhotoStore, trayStore]);

  return useStore(samplerPhotoStore, (state) => state.photo);
}
