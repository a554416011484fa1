import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/MenuGroup';
import { SheetContent } from '../../components/SheetContent';
import { SwatchStrip } from '../../components/SwatchStrip';
import { useDuplicatePalette } from '../../hooks/useDuplicatePalette';
import { getHexColors } from '../../libs/palette/palette';

export function DetailMenu({ palette, handoff, onChangeSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duplicatePalette = useDuplicatePalette();
  const showDuplicate = () => navigation.setParams({ paletteId: duplicatePalette(palette.id) });

  return (
    <SheetContent title={palette.name}>
      <SwatchStrip hexColors={getHexColors(palette)} />
      <MenuGroup
        items={[
          { icon: Send, label: t('handoff.send'), onPress: handoff.sendToDrawingApp },
          {
            icon: Copy,
            label: t('handoff.exportList'),
            detail: t('handoff.exportDetail'),
            onPress: handoff.copyHexList
          },
          {
            icon: Share,
            label: t('handoff.share'),
            detail: t('handoff.shareDetail'),
            onPress: () => onChangeSheet('share')
          }
        ]}
      />
      <MenuGroup
        items={[
          { icon: CopyPlus, label: t('palette.duplicate'), onPress: showDuplicate },
          {
            icon: Trash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => onChangeSheet('delete')
          }
        ]}
      />
    </SheetContent>
  );
}
