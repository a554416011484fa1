import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Hairline } from '../../components/Hairline';
import {
  MOTION_DURATION_MS,
  OVERLAY_COLORS,
  RADII,
  SCREEN_MARGIN,
  SPACING
} from '../../constants/theme';
import { getContrastColor } from '../../libs/color/contrast';

const BAR_HEIGHT = 80;
// A narrower swatch cannot hold a horizontal HEX label, so the label is turned to run upwards.
const MIN_HORIZONTAL_LABEL_WIDTH = 56;
const MIN_FULL_SIZE_LABEL_WIDTH = 64;

function Swatch({ hex, width, isFrozen, onPress }) {
  const { t } = useTranslation();
  const isNarrow = width < MIN_HORIZONTAL_LABEL_WIDTH;
  const horizontalLabelStyle = width < MIN_FULL_SIZE_LABEL_WIDTH && styles.smallLabel;
  const color = getContrastColor(hex);
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(hex, { duration: MOTION_DURATION_MS })
  }));
  return (
    <Animated.View style={[styles.swatch, colorStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.swatch', { hex })}
        accessibilityHint={isFrozen ? t('common.editHint') : t('camera.freezeHint')}
        onPress={onPress}
        style={({ pressed }) => [
          styles.content,
          isNarrow && styles.narrowContent,
          pressed && styles.pressed
        ]}
      >
        {isFrozen && !isNarrow && <Pencil size={16} color={color} style={styles.pencil} />}
        <AppText
          variant="monoSmall"
          color={color}
          allowFontScaling={false}
          style={isNarrow ? styles.verticalLabel : horizontalLabelStyle}
        >
          {hex}
        </AppText>
      </Pressable>
    </Animated.View>
  );
}

/** Shows `colorCount` empty slots until there are `swatches`. `onPress` receives an index. */
export function SwatchBar({ swatches, colorCount, isFrozen, onPress }) {
  const { width } = useWindowDimensions();
  const swatchWidth = (width - 2 * SCREEN_MARGIN) / colorCount;
  return (
    <View style={styles.bar}>
      {Array.from({ length: colorCount }, (_, index) =>
        swatches[index] ? (
          <Swatch
            key={index}
            hex={swatches[index]}
            isFrozen={isFrozen}
            width={swatchWidth}
            onPress={() => onPress(index)}
          />
        ) : (
          <View key={index} style={[styles.emptySlot, { opacity: 0.7 - index * 0.07 }]} />
        )
      )}
      <Hairline borderRadius={RADII.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.card },
  // The overlap hides seams at fractional widths.
  swatch: { flex: 1, marginRight: -1 },
  emptySlot: { flex: 1, backgroundColor: OVERLAY_COLORS.controlLight },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.md
  },
  narrowContent: { justifyContent: 'center' },
  pressed: { backgroundColor: OVERLAY_COLORS.controlLight },
  pencil: { position: 'absolute', top: SPACING.md },
  smallLabel: { fontSize: 11 },
  verticalLabel: { width: BAR_HEIGHT, textAlign: 'center', transform: [{ rotate: '-90deg' }] }
});
