import { useTranslation } from 'react-i18next';
import { PalettePicker } from '../../components/PalettePicker';
import { SavePaletteForm } from '../../components/SavePaletteForm';
import { useStores } from '../../hooks/useAppContext';
import { useOpenSavedPalette } from '../../hooks/useOpenSavedPalette';
import { useToast } from '../../hooks/useToast';

/**
 * `type` is "save" when Done needs a new palette. "Add to Palette" uses "picker", then "saveOne"
 * for a new palette; it keeps the edited colour alone and leaves the editor open.
 */
export function EditorSheet({ type, target, edit, onChange }) {
  const { t } = useTranslation();
  const { paletteStore, recentColorStore } = useStores();
  const { addRecentColors } = recentColorStore.getState();
  const openSavedPalette = useOpenSavedPalette();
  const showToast = useToast();
  const { color, addedHexColors } = edit;
  const closeSheet = () => onChange(null);

  function confirmAddition(paletteId) {
    addRecentColors([color.hex]);
    closeSheet();
    showToast({
      message: t('editor.addedTo', { name: paletteStore.getState().records[paletteId].name })
    });
  }

  function addToPalette(palette) {
    paletteStore.getState().addSwatches(palette.id, [color]);
    confirmAddition(palette.id);
  }

  function finishEditing(paletteId) {
    addRecentColors([color.hex, ...addedHexColors]);
    openSavedPalette(paletteId);
  }

  if (type === 'picker') {
    return (
      <PalettePicker colorCount={1} onSelect={addToPalette} onCreate={() => onChange('saveOne')} />
    );
  }

  if (type === 'saveOne') {
    return (
      <SavePaletteForm
        colors={[color]}
        source="camera"
        onSaved={confirmAddition}
        onCancel={closeSheet}
      />
    );
  }

  return (
    <SavePaletteForm
      colors={[color, ...addedHexColors.map((hex) => ({ hex }))]}
      source="manual"
      message={target.paletteId && t('editor.paletteUnavailable')}
      onSaved={finishEditing}
      onCancel={closeSheet}
    />
  );
}
