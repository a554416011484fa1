import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS, OVERLAY_COLORS, RADII, SPACING } from '../constants/theme';
import { useServices } from '../hooks/useAppContext';
import { createThemedStyles } from '../hooks/useTheme';

const DISMISS_DISTANCE = 80;

/**
 * A bottom sheet, rendered by Screen. It is a plain overlay, not a Modal, so that one sheet can
 * lead to another or to a system sheet, and toasts stay above it.
 */
export function Sheet({ onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { system } = useServices();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  // A keyboard that a field behind the sheet opened would keep typing into that field.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useFocusEffect(useCallback(() => system.interceptBackButton(onClose), [system, onClose]));

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  // The first tap only hides the keyboard, so that typed text is not discarded by accident.
  const handleBackdropPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  return (
    <View style={StyleSheet.absoluteFill} aria-modal onAccessibilityEscape={onClose}>
      <Animated.View
        style={styles.backdrop}
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        exiting={FadeOut.duration(MOTION_DURATION_MS)}
      >
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          style={StyleSheet.absoluteFill}
          onPress={handleBackdropPress}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}
      >
        <Animated.View
          style={styles.slider}
          entering={SlideInDown.duration(MOTION_DURATION_MS)}
          exiting={SlideOutDown.duration(MOTION_DURATION_MS)}
        >
          <Animated.View
            role="dialog"
            style={[styles.sheet, { paddingBottom: insets.bottom }, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={styles.handleArea} collapsable={false}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: OVERLAY_COLORS.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  slider: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.hairline}`
  },
  handleArea: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  handle: { width: 36, height: 5, borderRadius: RADII.full, backgroundColor: colors.borderStrong }
}));
