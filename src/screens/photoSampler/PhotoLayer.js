import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/**
 * Positions `children` over the image pixels of `rect`, following the shared `viewport`.
 * The layer is laid out at `layoutScale` points a pixel and then transformed.
 */
export function PhotoLayer({ rect, layoutScale, viewport, style, children }) {
  // Layout rounds to device pixels and zoom magnifies that error, so the size is whole points.
  const width = Math.max(1, Math.round(rect.width * layoutScale));
  const height = Math.max(1, Math.round(rect.height * layoutScale));

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return {
      // Transforms apply about the layer's centre.
      transform: [
        { translateX: x + (rect.x + rect.width / 2) * scale - width / 2 },
        { translateY: y + (rect.y + rect.height / 2) * scale - height / 2 },
        { scaleX: (rect.width * scale) / width },
        { scaleY: (rect.height * scale) / height }
      ]
    };
  });

  return (
    <Animated.View style={[styles.layer, style, { width, height }, transformStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' }
});
