import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useAppContext';
import { pinPoint } from '../../libs/capture/pinPoint';
import { MarkerRing, markerStyles } from './MarkerRing';

const SLIDE_TIMING = { duration: 250 };

const LiveMarker = memo(function LiveMarker({ hex, x, y, isPinned }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, SLIDE_TIMING) },
      { translateY: withTiming(y, SLIDE_TIMING) }
    ]
  }));
  return (
    <Animated.View testID="live-marker" style={[markerStyles.anchor, positionStyle]}>
      <MarkerRing hex={hex} isPinned={isPinned} />
    </Animated.View>
  );
});

export function LiveMarkers({ viewSize, bounds }) {
  const { markers, isLandscape } = useStore(useStores().liveStore);
  // A landscape picture does not say which way the phone is turned, so positions are unknown.
  if (isLandscape) return null;
  return (
    <View style={styles.markers}>
      {markers.map(({ id, hex, x, y }) => (
        <LiveMarker
          key={id}
          hex={hex}
          {...pinPoint({ x: x * viewSize.width, y: y * viewSize.height }, bounds)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  markers: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
});
