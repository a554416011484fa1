import { useEffect, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useStores } from '../../hooks/useAppContext';

const HEADER_HEIGHT = 48;
const MARKER_RADIUS = TOUCH_TARGET_SIZE / 2;

/**
 * Returns the view rectangle in which a marker is clear of the header and the controls, or null
 * before layout. The live store gets the same rectangle, to prefer positions inside it.
 */
export function useMarkerBounds(viewSize, controlsSize) {
  const { liveStore } = useStores();
  const insets = useSafeAreaInsets();
  const controlsHeight = controlsSize?.height ?? 0;

  const bounds = useMemo(
    () =>
      viewSize && {
        left: MARKER_RADIUS,
        right: viewSize.width - MARKER_RADIUS,
        top: insets.top + HEADER_HEIGHT + MARKER_RADIUS,
        bottom: viewSize.height - controlsHeight - MARKER_RADIUS
      },
    [viewSize, controlsHeight, insets.top]
  );

  useEffect(() => {
    if (!bounds) return;
    const { width, height } = viewSize;
    liveStore.getState().setMarkerLayout({
      clearArea: {
        left: bounds.left / width,
        right: bounds.right / width,
        top: bounds.top / height,
        bottom: bounds.bottom / height
      },
      spacing: { x: TOUCH_TARGET_SIZE / width, y: TOUCH_TARGET_SIZE / height }
    });
  }, [liveStore, viewSize, bounds]);

  return bounds;
}
