import { ActivityIndicator, StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, RADII, SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { useThemeColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

// The background and foreground theme tokens of each variant.
const VARIANTS = {
  primary: ['accent', 'onAccent'],
  secondary: ['controlBackground', 'text'],
  danger: ['danger', 'onDanger']
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isSmall = false,
  isBusy = false,
  onPress,
  style,
  ...props
}) {
  const colors = useThemeColors();
  const [backgroundColor, color] = VARIANTS[variant].map((token) => colors[token]);
  // A busy button keeps its content's size behind the spinner.
  const contentColor = isBusy ? 'transparent' : color;
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, isSmall && styles.small, { backgroundColor }, style]}
      {...props}
    >
      {Icon && <Icon size={isSmall ? 18 : 20} color={contentColor} />}
      <AppText
        variant={isSmall ? 'control' : 'strong'}
        color={contentColor}
        isCompact={isSmall}
        style={styles.label}
      >
        {label}
      </AppText>
      {isBusy && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full
  },
  small: { minHeight: TOUCH_TARGET_SIZE, gap: 6 },
  label: { flexShrink: 1, textAlign: 'center' }
});
