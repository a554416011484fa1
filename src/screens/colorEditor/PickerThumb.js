import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { OVERLAY_COLORS, RADII, SHADOWS } from '../../constants/theme';

/** The picker's `renderThumb`: a touch target of `width`, with a smaller visible ring. */
export function PickerThumb({ positionStyle, width, height, currentColor }) {
  const colorStyle = useAnimatedStyle(() => ({ backgroundColor: currentColor.get() }));
  const ringSize = width * 0.7;
  return (
    <Animated.View style={[styles.target, { width, height }, positionStyle]}>
      <Animated.View style={[styles.ring, { width: ringSize, height: ringSize }, colorStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    borderWidth: 3,
    borderColor: OVERLAY_COLORS.foreground,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.handle
  }
});
