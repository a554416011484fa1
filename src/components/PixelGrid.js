import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

// Hides seams between rows when the grid is scaled.
const ROW_OVERLAP = 1;
const LEFT_EDGE = { x: 0, y: 0.5 };
const RIGHT_EDGE = { x: 1, y: 0.5 };

/**
 * Draws `rows` of HEX values (null for transparent) as sharp squares, which an image view would
 * blur. Each row is one gradient with hard stops, so a grid needs few native views.
 */
export function PixelGrid({ rows, cellSize }) {
  const columnCount = rows[0].length;
  const locations = rows[0].flatMap((_, index) => [index / columnCount, (index + 1) / columnCount]);
  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <LinearGradient
          key={rowIndex}
          colors={row.flatMap((hex) => [hex ?? 'transparent', hex ?? 'transparent'])}
          locations={locations}
          start={LEFT_EDGE}
          end={RIGHT_EDGE}
          dither={false}
          style={[styles.row, { width: columnCount * cellSize, height: cellSize + ROW_OVERLAP }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { pointerEvents: 'none' },
  row: { marginBottom: -ROW_OVERLAP }
});
