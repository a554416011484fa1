import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Confirmation } from '../../components/Confirmation';
import { PalettePicker } from '../../components/PalettePicker';
import { SavePaletteForm } from '../../components/SavePaletteForm';
import { SwatchStrip } from '../../components/SwatchStrip';
import { useServices, useStores } from '../../hooks/useAppContext';
import { useOpenSavedPalette } from '../../hooks/useOpenSavedPalette';
import { TrayColorMenu } from './TrayColorMenu';

/**
 * `sheet` is `{ type: 'color', color }`, `{ type: 'discard', action }`, `{ type: 'picker' }` or
 * `{ type: 'save' }`. `origin` holds the screen's route params.
 */
export function SamplerSheet({ sheet, photo, origin, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSavedPalette = useOpenSavedPalette();
  const { system } = useServices();
  const { paletteStore, photoStore, trayStore } = useStores();
  const hexColors = useStore(trayStore).colors.map((color) => color.hex);
  const colors = hexColors.map((hex) => ({ hex }));
  const closeSheet = () => onChange(null);

  function finishSaving(paletteId) {
    trayStore.getState().clearColors();
    openSavedPalette(paletteId);
  }

  function addToPalette(palette) {
    paletteStore.getState().addSwatches(palette.id, colors);
    system.playHaptic();
    finishSaving(palette.id);
  }

  function storeImportedPhoto() {
    const fields = { image: photo.preview, size: photo.size, originalUri: origin.importedUri };
    return photoStore.getState().addPhoto({ ...fields, hexColors });
  }

  if (sheet.type === 'color') return <TrayColorMenu color={sheet.color} onClose={closeSheet} />;

  if (sheet.type === 'picker') {
    return (
      <PalettePicker
        colorCount={colors.length}
        onSelect={addToPalette}
        onCreate={() => onChange({ type: 'save' })}
      />
    );
  }

  if (sheet.type === 'save') {
    return (
      <SavePaletteForm
        colors={colors}
        source="photo"
        referencePhotoId={origin.photoId}
        unsavedPhoto={
          origin.importedUri && { image: photo.preview, storePhoto: storeImportedPhoto }
        }
        onSaved={finishSaving}
        onCancel={closeSheet}
      />
    );
  }

  return (
    <Confirmation
      title={t('sampler.discardTitle')}
      message={t('sampler.discardMessage')}
      confirmLabel={t('sampler.discard')}
      cancelLabel={t('sampler.keepSampling')}
      onConfirm={() => navigation.dispatch(sheet.action)}
      onCancel={closeSheet}
    >
      <SwatchStrip hexColors={hexColors} />
    </Confirmation>
  );
}
