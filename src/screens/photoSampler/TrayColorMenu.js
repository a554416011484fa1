import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/MenuGroup';
import { SheetContent } from '../../components/SheetContent';
import { SwatchStrip } from '../../components/SwatchStrip';
import { ROUTES } from '../../constants/routes';
import { useStores } from '../../hooks/useAppContext';
import { useCopyText } from '../../hooks/useCopyText';

export function TrayColorMenu({ color, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { removeColor } = useStores().trayStore.getState();
  const copyText = useCopyText();

  function openEditor() {
    onClose();
    const target = { type: 'tray', colorId: color.id };
    navigation.navigate(ROUTES.colorEditor, { initialHex: color.hex, target });
  }

  function handleCopy() {
    onClose();
    copyText(color.hex);
  }

  function handleRemove() {
    onClose();
    removeColor(color.id);
  }

  return (
    <SheetContent title={color.hex}>
      <SwatchStrip hexColors={[color.hex]} height={72} />
      <MenuGroup
        items={[
          { icon: Pencil, label: t('sampler.editColor'), onPress: openEditor },
          { icon: Copy, label: t('common.copyHex'), onPress: handleCopy },
          {
            icon: Trash,
            label: t('sampler.removeColor'),
            isDestructive: true,
            onPress: handleRemove
          }
        ]}
      />
    </SheetContent>
  );
}
