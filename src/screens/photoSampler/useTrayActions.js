import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TRAY_COLORS } from '../../constants/limits';
import { useServices, useStores } from '../../hooks/useAppContext';
import { useToast } from '../../hooks/useToast';

/** The two ways to fill the tray. Each tells the user when it adds nothing. */
export function useTrayActions() {
  const { t } = useTranslation();
  const { system } = useServices();
  const { recentColorStore, samplerPhotoStore, settingsStore, trayStore } = useStores();
  const showToast = useToast();
  const [isExtracting, setIsExtracting] = useState(false);
  const reportFullTray = () =>
    showToast({ message: t('sampler.trayFull', { limit: MAX_TRAY_COLORS }) });

  function addSampledColor(hex) {
    if (!trayStore.getState().addSampledColor(hex)) {
      reportFullTray();
      return;
    }
    recentColorStore.getState().addRecentColors([hex]);
    system.playHaptic();
  }

  function addExtractedColors(hexColors) {
    if (hexColors.length === 0) showToast({ message: t('sampler.transparentImage') });
    else if (!trayStore.getState().setExtractedColors(hexColors)) reportFullTray();
  }

  async function extractColors() {
    const { photo, extractColors: extractPhotoColors } = samplerPhotoStore.getState();
    setIsExtracting(true);
    try {
      const hexColors = await extractPhotoColors(settingsStore.getState().extractCount);
      if (photo === samplerPhotoStore.getState().photo) addExtractedColors(hexColors);
    } catch {
      showToast({ message: t('sampler.extractFailed') });
    }
    setIsExtracting(false);
  }

  return { isExtracting, extractColors, addSampledColor };
}
