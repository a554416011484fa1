import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, OVERLAY_COLORS, RADII, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

/** A card whose whole area is the switch. `leading` precedes the label, and `children` follow it. */
export function SwitchRow({ label, hint, isOn, onChange, leading, children }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }
    ]
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {children}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.surface
  },
  text: { flex: 1, gap: 2 },
  track: { width: 50, padding: 2, borderRadius: RADII.full, backgroundColor: colors.borderStrong },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADII.full,
    backgroundColor: OVERLAY_COLORS.foreground
  }
}));
