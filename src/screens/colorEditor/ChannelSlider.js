import Sun from 'lucide-react-native/icons/sun';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GreenSlider } from 'reanimated-color-picker';
import { AppText } from '../../components/AppText';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useTheme';
import { useScrollBlocker } from './useScrollBlocker';

// Memoized, because the slider animates on the UI thread and needs no render during a drag.
const Track = memo(function Track({ slider: Slider, label, adaptSpectrum }) {
  const gestures = useScrollBlocker();
  return (
    <Slider
      accessibilityLabel={label}
      // GreenSlider 5.1 takes its accessible name from the hint.
      accessibilityHint={Slider === GreenSlider ? label : undefined}
      adaptSpectrum={adaptSpectrum}
      gestures={gestures}
      style={styles.track}
    />
  );
});

/** One of the picker's sliders, between the channel's symbol and its value as `text`. */
export function ChannelSlider({ slider, channel, text, hasIcon = false }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const label = t(`editor.channels.${channel}`);
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.symbol}>
        {hasIcon ? (
          <Sun size={18} color={colors.text} />
        ) : (
          <AppText variant="strong" isCompact>
            {label[0]}
          </AppText>
        )}
      </View>
      <View style={styles.trackArea}>
        {/* The hue track keeps its full spectrum, which would otherwise vanish on a grey. */}
        <Track slider={slider} label={label} adaptSpectrum={channel !== 'hue'} />
      </View>
      <AppText variant="mono" isCompact style={styles.value}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl
  },
  symbol: { minWidth: 18 },
  trackArea: { flex: 1 },
  track: { borderRadius: RADII.full, boxShadow: '0 0 0 1px rgba(128, 128, 128, 0.25)' },
  value: { minWidth: 36, textAlign: 'right' }
});
