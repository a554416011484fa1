import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useAppContext';
import { MarkerRing, markerStyles } from './MarkerRing';

const SLIDE_TIMING = { duration: 250 };

const LiveMarker = memo(function LiveMarker({ hex, x, y }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, SLIDE_TIMING) },
      { translateY: withTiming(y, SLIDE_TIMING) }
    ]
  }));
  return (
    <Animated.View testID="live-marker" style={[markerStyles.anchor, positionStyle]}>
      <MarkerRing hex={hex} />
    </Animated.View>
  );
});

export function LiveMarkers({ viewSize }) {
  const { markers, isLandscape } = useStore(useStores().liveStore);
  // A landscape picture does not say which way the phone is turned, so positions are unknown.
  if (isLandscape) return null;
  return (
    <View style={styles.markers}>
      {markers.map(({ id, hex, x, y }) => (
        <LiveMarker key={id} hex={hex} x={x * viewSize.width} y={y * viewSize.height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  markers: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
});
