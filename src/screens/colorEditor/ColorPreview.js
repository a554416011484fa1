import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Hairline } from '../../components/Hairline';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/theme';
import { getContrastColor } from '../../libs/color/contrast';
import { HexField } from './HexField';

/** The edited colour beside the previous one, which a tap restores. */
export function ColorPreview({ hex, previousHex, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.preview}>
      <Touchable
        label={t('editor.restore', { hex: previousHex })}
        onPress={() => onChange(previousHex)}
        style={[styles.previous, { backgroundColor: previousHex }]}
      >
        <AppText variant="captionStrong" color={getContrastColor(previousHex)} isCompact>
          {t('editor.before')}
        </AppText>
      </Touchable>
      <View style={styles.current}>
        <View
          accessible
          role="img"
          aria-label={t('editor.preview', { hex })}
          style={[StyleSheet.absoluteFill, { backgroundColor: hex }]}
        />
        <HexField hex={hex} onChange={onChange} />
      </View>
      <Hairline borderRadius={RADII.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 120, flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.card },
  // The overlap hides a seam at fractional widths.
  previous: { width: '25%', justifyContent: 'flex-end', marginRight: -1, padding: SPACING.md },
  current: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 6,
    padding: SPACING.md
  }
});
