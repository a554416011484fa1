import ImageIcon from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useAppContext';
import { Button } from './Button';
import { SheetContent } from './SheetContent';

/** Sheet content for an `access` of "denied" or "limited". The system picker works regardless. */
export function LibraryAccessNotice({ access, onPickPhoto }) {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <SheetContent
      icon={Images}
      title={t(`import.access.${access}`)}
      message={t('import.accessMessage')}
    >
      <Button icon={ImageIcon} label={t('import.choosePhoto')} onPress={onPickPhoto} />
      <Button variant="secondary" label={t('common.openSettings')} onPress={system.openSettings} />
    </SheetContent>
  );
}
