import { StyleSheet, View } from 'react-native';
import { OVERLAY_COLORS, RADII, SHADOWS, TOUCH_TARGET_SIZE } from '../../constants/theme';

const RING_SIZE = 34;
const PINNED_RING_SIZE = 28;

/** A pinned marker is smaller and dashed, because it is offset from its colour. */
export function MarkerRing({ hex, isPinned }) {
  return (
    <View style={[markerStyles.ring, isPinned && markerStyles.pinned, { backgroundColor: hex }]} />
  );
}

export const markerStyles = StyleSheet.create({
  // A touch target that is centred on the point that it is translated to.
  anchor: {
    position: 'absolute',
    left: -TOUCH_TARGET_SIZE / 2,
    top: -TOUCH_TARGET_SIZE / 2,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center'
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 3,
    borderColor: OVERLAY_COLORS.foreground,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.handle
  },
  pinned: {
    width: PINNED_RING_SIZE,
    height: PINNED_RING_SIZE,
    borderWidth: 2,
    borderStyle: 'dashed'
  }
});
