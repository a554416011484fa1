import Brush from 'lucide-react-native/icons/brush';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DeletePaletteConfirmation } from '../../components/DeletePaletteConfirmation';
import { MenuGroup } from '../../components/MenuGroup';
import { SheetContent } from '../../components/SheetContent';
import { SwatchStrip } from '../../components/SwatchStrip';
import { MAX_PROCREATE_COLORS } from '../../libs/export/encodeProcreateSwatches';
import { getHexColors } from '../../libs/palette/palette';
import { DetailMenu } from './DetailMenu';

function ShareFormats({ palette, onShare }) {
  const { t } = useTranslation();
  const sizes = { count: palette.swatches.length, limit: MAX_PROCREATE_COLORS };
  const isTruncated = sizes.count > sizes.limit;
  return (
    <SheetContent title={t('handoff.share')} message={t('handoff.shareMessage')}>
      <MenuGroup
        items={[
          {
            icon: Brush,
            label: t('handoff.procreate'),
            description: isTruncated
              ? t('handoff.procreateLimit', sizes)
              : t('handoff.procreateDescription'),
            onPress: () => onShare('procreate')
          },
          {
            icon: SwatchBook,
            label: t('handoff.adobe'),
            description: t('handoff.adobeDescription'),
            onPress: () => onShare('adobe')
          }
        ]}
      />
    </SheetContent>
  );
}

function AppMissingNotice({ palette, onCopy, onShare }) {
  const { t } = useTranslation();
  return (
    <SheetContent
      icon={Brush}
      title={t('handoff.appMissingTitle')}
      message={t('handoff.appMissingMessage')}
    >
      <SwatchStrip hexColors={getHexColors(palette)} />
      <Button icon={Copy} label={t('handoff.copyValues')} onPress={onCopy} />
      <Button variant="secondary" icon={Share} label={t('handoff.share')} onPress={onShare} />
    </SheetContent>
  );
}

/** `type` is "menu", "share", "appMissing" or "delete". */
export function DetailSheet({ type, palette, handoff, onChange, onDelete }) {
  if (type === 'menu')
    return <DetailMenu palette={palette} handoff={handoff} onChangeSheet={onChange} />;
  if (type === 'share') return <ShareFormats palette={palette} onShare={handoff.shareFile} />;
  if (type === 'appMissing') {
    return (
      <AppMissingNotice
        palette={palette}
        onCopy={handoff.copyHexList}
        onShare={() => onChange('share')}
      />
    );
  }
  return (
    <DeletePaletteConfirmation
      palette={palette}
      onConfirm={onDelete}
      onCancel={() => onChange(null)}
    />
  );
}
