import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RADII } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { GRID_GAP, GRID_INSET } from './Grid';
import { Hairline } from './Hairline';

const PRESSED_SCALE = 0.96;
const PRESS_DURATION_MS = 150;

/** A Grid item that shrinks while pressed. `accessory` is a separate control over the card. */
export function Card({ label, role = 'button', accessory, children, ...pressableProps }) {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value) => scale.set(withTiming(value, { duration: PRESS_DURATION_MS }));

  return (
    <Animated.View style={[styles.card, scaleStyle]}>
      <Pressable
        role={role}
        aria-label={label}
        onPressIn={() => animateScale(PRESSED_SCALE)}
        onPressOut={() => animateScale(1)}
        {...pressableProps}
      >
        {children}
      </Pressable>
      <Hairline borderRadius={RADII.card} />
      {accessory}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    marginHorizontal: GRID_INSET,
    marginBottom: GRID_GAP,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface
  }
}));
