import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';
import { OVERLAY_COLORS, RADII, SHADOWS, SPACING, THEME_COLORS } from '../constants/theme';
import { convertHexToRgb } from '../libs/color/hex';
import { getLoupePosition } from '../libs/image/loupePosition';
import { NEIGHBORHOOD_RADIUS, NEIGHBORHOOD_SIZE } from '../libs/image/tileCache';
import { AppText } from './AppText';
import { PixelGrid } from './PixelGrid';

const CELL_SIZE = 14;
const GRID_SIZE = CELL_SIZE * NEIGHBORHOOD_SIZE;
const LOUPE_SIZE = { width: 188, height: 196 };
const TARGET_SIZE = 14;
const CENTER_CELL = {
  x: CELL_SIZE * NEIGHBORHOOD_RADIUS,
  y: CELL_SIZE * NEIGHBORHOOD_RADIUS,
  width: CELL_SIZE,
  height: CELL_SIZE,
  fill: 'none'
};
const GRID_LINES = Array.from({ length: NEIGHBORHOOD_SIZE }, (_, index) => index * CELL_SIZE)
  .map((offset) => `M${offset} 0V${GRID_SIZE}M0 ${offset}H${GRID_SIZE}`)
  .join('');

const COLORS = THEME_COLORS.dark;

/** Magnifies the pixels under `touchPoint`, within `bounds`: `{ top, width, height }`. */
export function Loupe({ loupeStore, touchPoint, bounds }) {
  const { t } = useTranslation();
  const neighborhood = useStore(loupeStore, (state) => state.neighborhood);
  const loupeStyle = useAnimatedStyle(() => {
    const { x, y } = getLoupePosition(touchPoint.get(), LOUPE_SIZE, bounds);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const targetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: touchPoint.get().x }, { translateY: touchPoint.get().y }]
  }));

  // The animated views stay mounted, so that they are in position when the content appears.
  return (
    <View style={styles.overlay}>
      <Animated.View style={[styles.target, !neighborhood && styles.hidden, targetStyle]} />
      <Animated.View style={[styles.loupe, loupeStyle]}>
        {neighborhood && (
          <View role="img" aria-label={t('loupe.label')} style={styles.content}>
            <LoupeValue hex={neighborhood.hex} />
            <View style={[styles.ring, { backgroundColor: neighborhood.hex ?? COLORS.surface }]}>
              <View style={styles.lens}>
                <PixelGrid rows={neighborhood.rows} cellSize={CELL_SIZE} />
                <Svg width={GRID_SIZE} height={GRID_SIZE} style={StyleSheet.absoluteFill}>
                  <Path d={GRID_LINES} stroke={THEME_COLORS.light.hairline} strokeWidth={0.75} />
                  <Rect {...CENTER_CELL} stroke={COLORS.background} strokeWidth={4} />
                  <Rect {...CENTER_CELL} stroke={OVERLAY_COLORS.foreground} strokeWidth={2} />
                </Svg>
              </View>
            </View>
          </View>
        )}
      </Animated.View>
    </View>
  );
}

function LoupeValue({ hex }) {
  const { t } = useTranslation();
  return (
    <View style={styles.value}>
      <AppText variant="mono" color={COLORS.text} allowFontScaling={false}>
        {hex ?? t('loupe.transparent')}
      </AppText>
      {hex && (
        <AppText variant="caption" color={COLORS.textMuted} allowFontScaling={false}>
          {t('loupe.rgb', convertHexToRgb(hex))}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  target: {
    position: 'absolute',
    left: -TARGET_SIZE / 2,
    top: -TARGET_SIZE / 2,
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.foreground,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.handle
  },
  loupe: { position: 'absolute', ...LOUPE_SIZE },
  content: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.sm },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: COLORS.background
  },
  ring: {
    padding: SPACING.sm,
    borderWidth: 3,
    borderColor: OVERLAY_COLORS.foreground,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.floating
  },
  lens: { overflow: 'hidden', borderRadius: RADII.full, backgroundColor: COLORS.controlBackground }
});
