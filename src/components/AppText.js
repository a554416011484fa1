import { Text } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, TEXT_STYLES } from '../constants/theme';
import { useThemeColors } from '../hooks/useTheme';

/** `color` is a theme token or a literal colour. `isCompact` limits the system's text scaling. */
export function AppText({ variant = 'body', color = 'text', isCompact = false, style, ...props }) {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] ?? color }, style]}
      {...props}
    />
  );
}
