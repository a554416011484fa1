import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { createTileCache } from '../libs/image/tileCache';
import { createLoupeStore } from '../stores/loupeStore';
import { useServices } from './useAppContext';
import { useToast } from './useToast';

/**
 * Samples the native `image` of `size`. A gesture writes the finger's position to `touchPoint` on
 * the UI thread; pass that and `loupeStore` to Loupe.
 */
export function useLoupe(image, size) {
  const { t } = useTranslation();
  const { pixelReader } = useServices();
  const showToast = useToast();
  const touchPoint = useSharedValue({ x: 0, y: 0 });
  const loupeStore = useMemo(
    () =>
      createLoupeStore(createTileCache(size, (crop) => pixelReader.readPixels(image, { crop }))),
    [image, size, pixelReader]
  );
  const { moveLoupe, hideLoupe, readPixel } = loupeStore.getState();

  /** Resolves to the HEX value of `pixel`, or to null after telling the user why there is none. */
  async function samplePixel(pixel) {
    try {
      const hex = await readPixel(pixel);
      if (!hex) showToast({ message: t('loupe.transparentPixel') });
      return hex;
    } catch {
      showToast({ message: t('loupe.readFailed') });
      return null;
    }
  }

  return { loupeStore, touchPoint, moveLoupe, hideLoupe, samplePixel };
}
