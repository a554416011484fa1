import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../hooks/useAppContext';
import { getHexColors } from '../libs/palette/palette';
import { selectLinkingPalettes } from '../stores/paletteStore';
import { Confirmation } from './Confirmation';
import { SwatchStrip } from './SwatchStrip';

export function DeletePaletteConfirmation({ palette, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { paletteStore, photoStore, settingsStore } = useStores();
  const photoId = palette.referencePhotoId;
  const hasPhoto = useStore(photoStore, (state) => photoId in state.records);
  const linkCount = useStore(
    paletteStore,
    (state) => selectLinkingPalettes(state, [photoId]).length
  );
  const isSyncEnabled = useStore(settingsStore, (state) => state.syncEnabled);

  const sentences = [
    isSyncEnabled && t('palette.deleteEverywhere'),
    hasPhoto && linkCount === 1 && t('palette.deleteWithPhoto'),
    t('common.cannotUndo')
  ];

  return (
    <Confirmation
      title={t('palette.deleteTitle', { name: palette.name })}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('common.delete')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <SwatchStrip hexColors={getHexColors(palette)} />
    </Confirmation>
  );
}
