import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LibraryAccessNotice } from '../../components/LibraryAccessNotice';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useAppContext';
import { useImportPhoto } from '../../hooks/useImportPhoto';

/** `permission` is "requesting" or "denied". */
export function PermissionNotice({ permission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const { importPhoto, pickPhoto, restrictedAccess, dismissNotice } = useImportPhoto();
  const isDenied = permission === 'denied';

  return (
    <Screen
      sheet={
        restrictedAccess && (
          <LibraryAccessNotice access={restrictedAccess} onPickPhoto={pickPhoto} />
        )
      }
      onCloseSheet={dismissNotice}
    >
      <Header
        left={<IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />}
      />
      <EmptyState
        icon={isDenied ? CameraOff : Camera}
        title={t(`camera.permission.${permission}`)}
        message={t('camera.permissionMessage')}
      >
        {isDenied && (
          <>
            <Button label={t('common.openSettings')} onPress={system.openSettings} />
            <Button
              variant="secondary"
              icon={ImageIcon}
              label={t('library.importPhoto')}
              onPress={importPhoto}
            />
          </>
        )}
      </EmptyState>
    </Screen>
  );
}
