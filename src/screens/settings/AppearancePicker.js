import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Polygon, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { SwatchStrip } from '../../components/SwatchStrip';
import { Touchable } from '../../components/Touchable';
import { BRAND_COLORS, RADII, SPACING, THEME_COLORS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

// The background of each option's sample, on its left and right side.
const SAMPLE_THEMES = {
  system: ['light', 'dark'],
  light: ['light', 'light'],
  dark: ['dark', 'dark']
};
const SAMPLE_PALETTES = [Object.values(BRAND_COLORS), ['#A3A09A', '#C62407', '#7A1208', '#4A4442']];

function ThemeSample({ appearance }) {
  const styles = useStyles();
  const [leftColor, rightColor] = SAMPLE_THEMES[appearance].map(
    (theme) => THEME_COLORS[theme].background
  );
  return (
    <View aria-hidden style={styles.sample}>
      <View style={styles.sampleBackground}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Rect width={100} height={100} fill={leftColor} />
          <Polygon points="70,0 100,0 100,100 30,100" fill={rightColor} />
        </Svg>
      </View>
      {SAMPLE_PALETTES.map((hexColors) => (
        <SwatchStrip
          key={hexColors[0]}
          hexColors={hexColors}
          height={20}
          isInset
          style={styles.sampleStrip}
        />
      ))}
    </View>
  );
}

export function AppearancePicker({ appearance, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('settings.appearance')} style={styles.options}>
      {Object.keys(SAMPLE_THEMES).map((option) => {
        const label = t(`settings.appearances.${option}`);
        const isSelected = option === appearance;
        return (
          <Touchable
            key={option}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <View style={[styles.outline, isSelected && styles.selected]}>
              <ThemeSample appearance={option} />
            </View>
            <AppText
              variant={isSelected ? 'control' : 'captionStrong'}
              color={isSelected ? 'text' : 'textMuted'}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flex: 1, flexDirection: 'row', gap: SPACING.xs, margin: -SPACING.xs },
  option: { flex: 1, gap: SPACING.xs },
  outline: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.card },
  selected: { borderColor: colors.accent },
  sample: {
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field
  },
  sampleBackground: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  sampleStrip: { borderRadius: 6 },
  label: { fontSize: 14, lineHeight: 19, textAlign: 'center' }
}));
