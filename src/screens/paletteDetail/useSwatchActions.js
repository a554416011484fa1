import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MAX_PALETTE_COLORS } from '../../constants/limits';
import { ROUTES } from '../../constants/routes';
import { useServices, useStores } from '../../hooks/useAppContext';
import { useToast } from '../../hooks/useToast';
import { selectPalette } from '../../stores/paletteStore';

/** Each action reads the palette when it runs, because sync can change it during a gesture. */
export function useSwatchActions(paletteId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const { paletteStore } = useStores();
  const showToast = useToast();

  return useMemo(() => {
    const { positionSwatch, removeSwatch } = paletteStore.getState();
    const getSwatches = () => selectPalette(paletteStore.getState(), paletteId)?.swatches ?? [];

    function checkCapacity() {
      const hasCapacity = getSwatches().length < MAX_PALETTE_COLORS;
      if (!hasCapacity) showToast({ message: t('palette.full', { limit: MAX_PALETTE_COLORS }) });
      return hasCapacity;
    }

    function openEditor(params) {
      Keyboard.dismiss();
      navigation.navigate(ROUTES.colorEditor, params);
    }

    function restoreSwatch(swatch, index) {
      if (getSwatches().length > 0 && checkCapacity()) positionSwatch(paletteId, swatch, index);
    }

    return {
      addSwatch() {
        if (checkCapacity()) openEditor({ target: { type: 'newSwatch', paletteId } });
      },

      editSwatch({ id, hex }) {
        openEditor({ initialHex: hex, target: { type: 'swatch', paletteId, swatchId: id } });
      },

      moveSwatch(swatchId, index) {
        const swatch = getSwatches().find(({ id }) => id === swatchId);
        if (!swatch) return;
        positionSwatch(paletteId, swatch, index);
        system.playHaptic();
      },

      deleteSwatch(swatch, index) {
        if (getSwatches().length <= 1) {
          showToast({ message: t('detail.lastColor') });
          return;
        }
        removeSwatch(paletteId, swatch.id);
        showToast({
          message: t('detail.colorDeleted', { hex: swatch.hex }),
          action: { label: t('common.undo'), onPress: () => restoreSwatch(swatch, index) }
        });
      }
    };
  }, [paletteId, paletteStore, navigation, system, showToast, t]);
}
