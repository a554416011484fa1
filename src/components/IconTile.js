import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../hooks/useTheme';

export function IconTile({ icon: Icon, color = 'accent', size = 96 }) {
  const colors = useThemeColors();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors.controlBackground }]}>
      <Icon size={size * 0.44} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' }
});
