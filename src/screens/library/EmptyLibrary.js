import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TextButton } from '../../components/TextButton';
import { SwatchFan } from './SwatchFan';

export function EmptyLibrary({ onOpenCamera, onImportPhoto, onCreatePalette }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <EmptyState
      illustration={<SwatchFan height={Math.min(170, height * 0.19)} />}
      title={t('library.emptyTitle')}
      message={t('library.emptyMessage')}
    >
      <Button icon={Camera} label={t('library.camera')} onPress={onOpenCamera} />
      <Button
        variant="secondary"
        icon={ImageIcon}
        label={t('library.importPhoto')}
        onPress={onImportPhoto}
      />
      <TextButton label={t('library.newPalette')} onPress={onCreatePalette} />
    </EmptyState>
  );
}
