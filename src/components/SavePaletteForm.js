import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices, useStores } from '../hooks/useAppContext';
import { getDefaultName } from '../libs/palette/paletteNames';
import { selectPalettes } from '../stores/paletteStore';
import { AppText } from './AppText';
import { NameForm } from './NameForm';
import { SwitchRow } from './SwitchRow';

/**
 * Sheet content that names and creates a palette of `colors`, then calls `onSaved(paletteId)`.
 * It links `referencePhotoId`, or offers to keep `unsavedPhoto`: `{ image, storePhoto() }`, where
 * `storePhoto` resolves to a photo id.
 */
export function SavePaletteForm({
  colors,
  source,
  referencePhotoId = null,
  unsavedPhoto,
  message,
  onSaved,
  onCancel
}) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { paletteStore } = useStores();
  const [defaultName] = useState(() =>
    getDefaultName(selectPalettes(paletteStore.getState()), (number) =>
      t('palette.defaultName', { number })
    )
  );
  const [shouldKeepPhoto, setShouldKeepPhoto] = useState(true);
  const [status, setStatus] = useState('idle');
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function savePalette(name) {
    setStatus('saving');
    let photoId = referencePhotoId;
    try {
      if (unsavedPhoto && shouldKeepPhoto) photoId = await unsavedPhoto.storePhoto();
    } catch {
      setStatus('photoFailed');
      return;
    }
    // The user cancelled while the photo was being stored.
    if (!isMountedRef.current) return;
    system.playHaptic();
    onSaved(
      paletteStore.getState().addPalette({ name, colors, source, referencePhotoId: photoId })
    );
  }

  return (
    <NameForm
      title={t('palette.saveTitle')}
      message={message}
      hexColors={colors.map((color) => color.hex)}
      initialName={defaultName}
      isBusy={status === 'saving'}
      onSubmit={savePalette}
      onCancel={onCancel}
    >
      {unsavedPhoto && (
        <SwitchRow
          label={t('palette.keepPhoto')}
          isOn={shouldKeepPhoto}
          onChange={setShouldKeepPhoto}
          leading={<Image aria-hidden source={unsavedPhoto.image} style={styles.thumbnail} />}
        />
      )}
      {status === 'photoFailed' && (
        <AppText role="alert" aria-live="polite" variant="captionStrong" color="danger">
          {t('palette.photoFailed')}
        </AppText>
      )}
    </NameForm>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 38, height: 38, borderRadius: 10 }
});
