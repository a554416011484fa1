import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { MAX_TRAY_COLORS } from '../../constants/limits';
import { SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useStores } from '../../hooks/useAppContext';
import { useBottomMargin } from '../../hooks/useBottomMargin';
import { useToast } from '../../hooks/useToast';
import { TraySlots } from './TraySlots';

export function Tray({ isEyedropperOn, onOpenSheet }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomMargin();
  const showToast = useToast();
  const { colors, clearColors, restoreColors } = useStore(useStores().trayStore);
  const isEmpty = colors.length === 0;

  function clearTray() {
    clearColors();
    const action = { label: t('common.undo'), onPress: () => restoreColors(colors) };
    showToast({ message: t('sampler.trayCleared'), action });
  }

  return (
    <View style={[styles.tray, { paddingBottom }]}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" isCompact>
          {t('sampler.tray')}
        </AppText>
        <AppText variant="caption" color="textMuted" isCompact style={styles.count}>
          {t('sampler.trayCount', { count: colors.length, limit: MAX_TRAY_COLORS })}
        </AppText>
        {!isEmpty && <TextButton label={t('sampler.clear')} onPress={clearTray} />}
      </View>
      <TraySlots
        colors={colors}
        hint={isEyedropperOn ? t('sampler.hint') : t('sampler.hintWithoutEyedropper')}
        onPress={(color) => onOpenSheet({ type: 'color', color })}
      />
      <View style={styles.actions}>
        <Button
          isSmall
          variant="secondary"
          label={t('sampler.addToExisting')}
          disabled={isEmpty}
          onPress={() => onOpenSheet({ type: 'picker' })}
          style={styles.action}
        />
        <Button
          isSmall
          label={t('sampler.saveAsPalette')}
          disabled={isEmpty}
          onPress={() => onOpenSheet({ type: 'save' })}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm
  },
  count: { flex: 1, marginTop: 3 },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md },
  action: { flexGrow: 1, flexShrink: 1, minHeight: 52, paddingHorizontal: SPACING.sm }
});
