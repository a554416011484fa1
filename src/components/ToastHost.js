import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import {
  BUTTON_HEIGHT,
  MOTION_DURATION_MS,
  RADII,
  SCREEN_MARGIN,
  SHADOWS,
  SPACING,
  THEME_COLORS
} from '../constants/theme';
import { useStores } from '../hooks/useAppContext';
import { ColorSchemeContext } from '../hooks/useTheme';
import { AppText } from './AppText';
import { PhotoThumbnail } from './PhotoThumbnail';
import { TextButton } from './TextButton';

const BASE_DURATION_MS = 2500;
const READING_MS_PER_CHARACTER = 45;
const ACTION_DURATION_MS = 3000;
// These clear the header and the bottom row of buttons.
const TOP_OFFSET = 66;
const BOTTOM_OFFSET = 92;

function getDurationMs({ message, action }) {
  const actionMs = action ? ACTION_DURATION_MS : 0;
  return BASE_DURATION_MS + message.length * READING_MS_PER_CHARACTER + actionMs;
}

/** Shows and announces the current toast, which is dark in both themes. */
export function ToastHost({ position }) {
  const insets = useSafeAreaInsets();
  const { toast, hideToast, hideActionToast } = useStore(useStores().toastStore);

  // An action such as Undo belongs to its screen, so its toast ends when that screen loses focus.
  useEffect(() => hideActionToast, [hideActionToast]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, photoId, action } = toast;
  const offset =
    position === 'top'
      ? { top: insets.top + TOP_OFFSET }
      : { bottom: insets.bottom + BOTTOM_OFFSET };

  function handleAction() {
    hideToast();
    action.onPress();
  }

  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.container, offset, action ? styles.interactive : styles.passive]}>
        <Animated.View
          role="alert"
          style={styles.toast}
          entering={FadeIn.duration(MOTION_DURATION_MS)}
        >
          {photoId && <PhotoThumbnail photoId={photoId} style={styles.thumbnail} />}
          <AppText variant="label" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <TextButton label={action.label} onPress={handleAction} style={styles.action} />
          )}
        </Animated.View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center'
  },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: THEME_COLORS.dark.controlBackground,
    boxShadow: `${SHADOWS.floating}, 0 0 0 1px ${THEME_COLORS.dark.hairline}`
  },
  thumbnail: { width: 36, height: 36, marginLeft: -SPACING.sm, borderRadius: 10 },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: { marginLeft: SPACING.md }
});
