import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { OVERLAY_COLORS } from '../../constants/theme';

const TOP_GRADIENT = ['rgba(0, 0, 0, 0.5)', 'rgba(0, 0, 0, 0)'];
const BOTTOM_GRADIENT = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.72)', 'rgba(0, 0, 0, 0.88)'];

/** Darkens the image behind the status bar and the controls, or all of it when `isDimmed`. */
export function Scrims({ isDimmed = false }) {
  return (
    <View style={[styles.scrims, isDimmed && styles.dimmed]}>
      <LinearGradient colors={TOP_GRADIENT} style={styles.top} />
      <LinearGradient colors={BOTTOM_GRADIENT} style={styles.bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrims: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', pointerEvents: 'none' },
  dimmed: { backgroundColor: OVERLAY_COLORS.scrim },
  top: { height: '15%' },
  bottom: { height: '35%' }
});
