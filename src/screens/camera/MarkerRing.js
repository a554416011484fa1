import { StyleSheet, View } from 'react-native';
import { OVERLAY_COLORS, RADII, SHADOWS, TOUCH_TARGET_SIZE } from '../../constants/theme';

const RING_SIZE = 34;

export function MarkerRing({ hex }) {
  return <View style={[markerStyles.ring, { backgroundColor: hex }]} />;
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
  }
});
