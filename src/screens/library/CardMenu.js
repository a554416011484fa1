import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletePaletteConfirmation } from '../../components/DeletePaletteConfirmation';
import { MenuGroup } from '../../components/MenuGroup';
import { NameForm } from '../../components/NameForm';
import { SheetContent } from '../../components/SheetContent';
import { SwatchStrip } from '../../components/SwatchStrip';
import { useStores } from '../../hooks/useAppContext';
import { useDuplicatePalette } from '../../hooks/useDuplicatePalette';
import { getHexColors } from '../../libs/palette/palette';

/** Sheet content for one card: its menu, then the rename form or the delete confirmation. */
export function CardMenu({ palette, onClose }) {
  const { t } = useTranslation();
  const { renamePalette, deletePalette } = useStores().paletteStore.getState();
  const duplicatePalette = useDuplicatePalette();
  const [step, setStep] = useState('menu');

  function handleRename(name) {
    renamePalette(palette.id, name);
    onClose();
  }

  function handleDuplicate() {
    duplicatePalette(palette.id);
    onClose();
  }

  function handleDelete() {
    deletePalette(palette.id);
    onClose();
  }

  if (step === 'rename') {
    return (
      <NameForm
        title={t('palette.renameTitle')}
        hexColors={getHexColors(palette)}
        initialName={palette.name}
        onSubmit={handleRename}
        onCancel={onClose}
      />
    );
  }

  if (step === 'delete') {
    return (
      <DeletePaletteConfirmation palette={palette} onConfirm={handleDelete} onCancel={onClose} />
    );
  }

  return (
    <SheetContent title={palette.name}>
      <SwatchStrip hexColors={getHexColors(palette)} />
      <MenuGroup
        items={[
          { icon: Pencil, label: t('palette.rename'), onPress: () => setStep('rename') },
          { icon: CopyPlus, label: t('palette.duplicate'), onPress: handleDuplicate },
          {
            icon: Trash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => setStep('delete')
          }
        ]}
      />
    </SheetContent>
  );
}
