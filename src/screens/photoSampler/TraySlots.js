import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Hairline } from '../../components/Hairline';
import { Touchable } from '../../components/Touchable';
import { MAX_TRAY_COLORS } from '../../constants/limits';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { getContrastColor } from '../../libs/color/contrast';

const SLOT_RADIUS = 12;
const SLOT_GAP = 6;

/** Two rows of four, so that each colour shows its HEX value and is a full touch target. */
export function TraySlots({ colors, hint, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (colors.length === 0) {
    return (
      <View style={[styles.empty, styles.hintBox]}>
        <AppText variant="caption" color="textMuted" isCompact style={styles.hint}>
          {hint}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.slots}>
      {colors.map((color) => (
        <Touchable
          key={color.id}
          label={t('common.swatch', { hex: color.hex })}
          onPress={() => onPress(color)}
          style={[styles.slot, { backgroundColor: color.hex }]}
        >
          <AppText variant="monoSmall" color={getContrastColor(color.hex)} isCompact>
            {color.hex}
          </AppText>
          <Hairline borderRadius={SLOT_RADIUS} />
        </Touchable>
      ))}
      {Array.from({ length: MAX_TRAY_COLORS - colors.length }, (_, index) => (
        <View key={index} style={[styles.slot, styles.empty]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: SLOT_GAP },
  slot: {
    flexGrow: 1,
    flexBasis: '22%',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SLOT_RADIUS
  },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
  // As high as the slots, so that the first colour does not resize the photo.
  hintBox: {
    minHeight: 2 * TOUCH_TARGET_SIZE + SLOT_GAP,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: SLOT_RADIUS
  },
  hint: { fontSize: 14, lineHeight: 20, textAlign: 'center' }
}));
