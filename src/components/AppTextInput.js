import { TextInput } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../constants/theme';
import { useThemeColors } from '../hooks/useTheme';

/** An unboxed, themed input. `label` is its accessible name, and `color` a theme token. */
export function AppTextInput({ label, variant = 'body', color = 'text', style, ...props }) {
  const colors = useThemeColors();
  // iOS misaligns the text of an input that has a line height.
  const { lineHeight, ...font } = TEXT_STYLES[variant];
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      returnKeyType="done"
      style={[font, { minWidth: 0, padding: 0, color: colors[color] }, style]}
      {...props}
    />
  );
}
