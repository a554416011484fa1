import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useStores } from '../../hooks/useAppContext';

const HEADER_HEIGHT = 52;
const MARKER_RADIUS = TOUCH_TARGET_SIZE / 2;

/** Tells the live store which part of the frame the header and the controls leave uncovered. */
export function useMarkerLayout(viewSize, controlsSize) {
  const { liveStore } = useStores();
  const { top } = useSafeAreaInsets();
  const controlsHeight = controlsSize?.height ?? 0;

  useEffect(() => {
    if (!viewSize) return;
    const { width, height } = viewSize;
    liveStore.getState().setMarkerLayout({
      clearArea: {
        left: MARKER_RADIUS / width,
        right: 1 - MARKER_RADIUS / width,
        top: (top + HEADER_HEIGHT + MARKER_RADIUS) / height,
        bottom: 1 - (controlsHeight + MARKER_RADIUS) / height
      },
      spacing: { x: TOUCH_TARGET_SIZE / width, y: TOUCH_TARGET_SIZE / height }
    });
  }, [liveStore, viewSize, controlsHeight, top]);
}
