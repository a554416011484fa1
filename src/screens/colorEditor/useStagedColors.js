import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_EXTRACT_COUNT, MAX_PALETTE_COLORS, MAX_TRAY_COLORS } from '../../constants/limits';
import { useStores } from '../../hooks/useAppContext';
import { useToast } from '../../hooks/useToast';
import { getAdditionCapacity } from '../../stores/editorTargets';

/** The HEX values that Done adds to `target` with the edited colour, within its capacity. */
export function useStagedColors(target) {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useToast();
  const [stagedColors, setStagedColors] = useState([]);

  function getCapacityMessage() {
    if (target.type === 'tray') return t('sampler.trayFull', { limit: MAX_TRAY_COLORS });
    if (target.type === 'live') return t('editor.barFull', { limit: MAX_EXTRACT_COUNT });
    return t('palette.full', { limit: MAX_PALETTE_COLORS });
  }

  function toggleStagedColor(hex) {
    if (stagedColors.includes(hex)) {
      setStagedColors(stagedColors.filter((stagedHex) => stagedHex !== hex));
    } else if (stagedColors.length < getAdditionCapacity(stores, target)) {
      setStagedColors([...stagedColors, hex]);
    } else {
      showToast({ message: getCapacityMessage() });
    }
  }

  return { stagedColors, toggleStagedColor };
}
