import { SavePaletteForm } from '../../components/SavePaletteForm';
import { useStores } from '../../hooks/useAppContext';
import { useOpenSavedPalette } from '../../hooks/useOpenSavedPalette';

export function SaveFrozenPaletteForm({ onCancel }) {
  const openSavedPalette = useOpenSavedPalette();
  const { swatches, frozenFrame, keepFrozenPhoto } = useStores().liveStore.getState();
  return (
    <SavePaletteForm
      colors={swatches.map((hex) => ({ hex }))}
      source="camera"
      unsavedPhoto={{ image: frozenFrame.picture, storePhoto: keepFrozenPhoto }}
      onSaved={openSavedPalette}
      onCancel={onCancel}
    />
  );
}
