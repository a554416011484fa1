import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/theme';
import { Hairline } from './Hairline';

/** With `isInset`, the strip is part of a card that draws the corners and the outline. */
export function SwatchStrip({ hexColors, height = 44, isInset = false, style }) {
  return (
    <View
      role="img"
      aria-label={hexColors.join(', ')}
      aria-hidden={isInset}
      style={[styles.strip, !isInset && styles.rounded, { height }, style]}
    >
      {hexColors.map((hex, index) => (
        <View key={index} style={[styles.swatch, { backgroundColor: hex }]} />
      ))}
      {!isInset && <Hairline borderRadius={RADII.field} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', overflow: 'hidden' },
  rounded: { borderRadius: RADII.field },
  // The overlap hides seams at fractional widths.
  swatch: { flex: 1, marginRight: -1 }
});
