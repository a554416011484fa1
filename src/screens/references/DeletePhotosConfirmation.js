import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Confirmation } from '../../components/Confirmation';
import { useStores } from '../../hooks/useAppContext';
import { selectLinkingPalettes } from '../../stores/paletteStore';

export function DeletePhotosConfirmation({ photoIds, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { paletteStore } = useStores();
  const linkCount = useStore(
    paletteStore,
    (state) => selectLinkingPalettes(state, photoIds).length
  );
  const sentences = [
    linkCount > 0 && t('references.palettesKept', { count: linkCount }),
    t('common.cannotUndo')
  ];
  return (
    <Confirmation
      title={t('references.deleteTitle', { count: photoIds.length })}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('common.delete')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
