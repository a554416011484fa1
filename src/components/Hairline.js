import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../hooks/useTheme';

/** A translucent outline over its parent. It shows only on a colour close to the background. */
export function Hairline({ borderRadius }) {
  const colors = useThemeColors();
  return <View style={[styles.hairline, { borderRadius, borderColor: colors.hairline }]} />;
}

const styles = StyleSheet.create({
  hairline: {
    ...StyleSheet.absoluteFill,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none'
  }
});
