import { StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE } from '../constants/theme';
import { useThemeColors } from '../hooks/useTheme';
import { Touchable } from './Touchable';

/** `color` and `background` are theme tokens or literal colours. */
export function IconButton({
  icon: Icon,
  color = 'text',
  background = 'surface',
  size = TOUCH_TARGET_SIZE,
  iconSize = 20,
  style,
  ...props
}) {
  const colors = useThemeColors();
  const backgroundColor = colors[background] ?? background;
  return (
    <Touchable
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
      {...props}
    >
      <Icon size={iconSize} color={colors[color] ?? color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full }
});
