import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Hairline } from '../../components/Hairline';
import { HorizontalScroller } from '../../components/HorizontalScroller';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useStores } from '../../hooks/useAppContext';

export const RecentColors = memo(function RecentColors({ onSelect }) {
  const { t } = useTranslation();
  const colors = useStore(useStores().recentColorStore, (state) => state.colors);
  return (
    <View style={styles.section}>
      <SectionHeader title={t('editor.recent')} />
      {colors.length === 0 ? (
        <AppText variant="caption" color="textMuted">
          {t('editor.recentEmpty')}
        </AppText>
      ) : (
        <HorizontalScroller gap={6}>
          {colors.map(({ hex }) => (
            <Touchable
              key={hex}
              label={t('editor.recentColor', { hex })}
              onPress={() => onSelect(hex)}
              style={[styles.color, { backgroundColor: hex }]}
            >
              <Hairline borderRadius={RADII.full} />
            </Touchable>
          ))}
        </HorizontalScroller>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { marginTop: -SPACING.sm },
  color: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, borderRadius: RADII.full }
});
