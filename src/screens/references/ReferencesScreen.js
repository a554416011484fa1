import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { ROUTES } from '../../constants/routes';
import { SCREEN_MARGIN, SHADOWS } from '../../constants/theme';
import { useStores } from '../../hooks/useAppContext';
import { useBottomMargin } from '../../hooks/useBottomMargin';
import { usePhotos } from '../../hooks/usePhotos';
import { deletePhotos } from '../../stores/photoLinks';
import { DeletePhotosConfirmation } from './DeletePhotosConfirmation';
import { PhotoGrid } from './PhotoGrid';

export function ReferencesScreen({ navigation }) {
  const { t } = useTranslation();
  const stores = useStores();
  const photos = usePhotos();
  const bottom = useBottomMargin();
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const isSelecting = selectedIds !== null;
  const closeSheet = () => setIsConfirming(false);

  const toggleSelection = useCallback((photoId) => {
    setSelectedIds((ids) =>
      ids?.includes(photoId) ? ids.filter((id) => id !== photoId) : [...(ids ?? []), photoId]
    );
  }, []);

  function deleteSelection() {
    deletePhotos(stores, selectedIds);
    setSelectedIds(null);
    closeSheet();
  }

  const confirmation = isConfirming && (
    <DeletePhotosConfirmation
      photoIds={selectedIds}
      onConfirm={deleteSelection}
      onCancel={closeSheet}
    />
  );

  return (
    <Screen sheet={confirmation} onCloseSheet={closeSheet}>
      <Header
        title={
          isSelecting
            ? t('references.selected', { count: selectedIds.length })
            : t('references.title')
        }
        right={
          photos.length > 0 && (
            <TextButton
              label={isSelecting ? t('common.cancel') : t('references.select')}
              onPress={() => setSelectedIds(isSelecting ? null : [])}
            />
          )
        }
      />
      {photos.length > 0 ? (
        <PhotoGrid photos={photos} selectedIds={selectedIds} onToggle={toggleSelection} />
      ) : (
        <EmptyState
          icon={Images}
          title={t('references.emptyTitle')}
          message={t('references.emptyMessage')}
        >
          <Button
            icon={Camera}
            label={t('library.camera')}
            onPress={() => navigation.popTo(ROUTES.camera)}
          />
        </EmptyState>
      )}
      {selectedIds?.length > 0 && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('references.delete', { count: selectedIds.length })}
          onPress={() => setIsConfirming(true)}
          style={[styles.deleteButton, { bottom }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteButton: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    boxShadow: SHADOWS.floating
  }
});
