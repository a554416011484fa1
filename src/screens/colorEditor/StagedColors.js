import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Hairline } from '../../components/Hairline';
import { HorizontalScroller } from '../../components/HorizontalScroller';
import { Touchable } from '../../components/Touchable';
import { RADII, SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useBottomMargin } from '../../hooks/useBottomMargin';
import { createThemedStyles } from '../../hooks/useTheme';
import { getContrastColor } from '../../libs/color/contrast';

/** A footer, so that the additions stay in view wherever the editor is scrolled. */
export function StagedColors({ hexColors, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomMargin();
  if (hexColors.length === 0) return null;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <AppText variant="captionStrong" color="textMuted" aria-live="polite">
        {t('editor.staged', { count: hexColors.length })}
      </AppText>
      <HorizontalScroller gap={6}>
        {hexColors.map((hex) => (
          <Touchable
            key={hex}
            label={t('editor.unstage', { hex })}
            onPress={() => onRemove(hex)}
            style={[styles.chip, { backgroundColor: hex }]}
          >
            <AppText variant="monoSmall" color={getContrastColor(hex)}>
              {hex}
            </AppText>
            <X size={16} color={getContrastColor(hex)} />
            <Hairline borderRadius={RADII.full} />
          </Touchable>
        ))}
      </HorizontalScroller>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface
  },
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.full
  }
}));
