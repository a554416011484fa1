import { useTranslation } from 'react-i18next';
import { DRAWING_APP_SCHEME } from '../../constants/app';
import { useServices } from '../../hooks/useAppContext';
import { useCopyText } from '../../hooks/useCopyText';
import { useToast } from '../../hooks/useToast';
import { createPaletteFile } from '../../libs/export/paletteFile';
import { createDrawingAppUrl, formatHexList } from '../../libs/export/paletteText';

/** The ways in which `palette` leaves the app. Each closes the sheet, or opens the next one. */
export function useHandoff(palette, setSheetType) {
  const { t } = useTranslation();
  const { handoff } = useServices();
  const copyText = useCopyText();
  const showToast = useToast();

  async function sendToDrawingApp() {
    try {
      await handoff.openUrl(createDrawingAppUrl(DRAWING_APP_SCHEME, palette));
      setSheetType(null);
    } catch {
      setSheetType('appMissing');
    }
  }

  function copyHexList() {
    setSheetType(null);
    copyText(formatHexList(palette), t('handoff.copied', { count: palette.swatches.length }));
  }

  async function shareFile(format) {
    setSheetType(null);
    try {
      await handoff.shareFile(createPaletteFile(palette, format));
    } catch {
      showToast({ message: t('handoff.shareFailed') });
    }
  }

  return { sendToDrawingApp, copyHexList, shareFile };
}
