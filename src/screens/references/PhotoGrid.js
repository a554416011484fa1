import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GRID_COLUMN_COUNT, GRID_INSET, Grid } from '../../components/Grid';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { useCurrentDay } from '../../hooks/useCurrentDay';
import { useThemeColors } from '../../hooks/useTheme';
import { groupByDate } from '../../libs/date/dateLabels';
import { PhotoCard } from './PhotoCard';

const getItemType = (item) => (item.period ? 'heading' : 'photo');

function setItemSpan(layout, item) {
  layout.span = item.period ? GRID_COLUMN_COUNT : 1;
}

/** `selectedIds` is null outside selection mode. */
export function PhotoGrid({ photos, selectedIds, onToggle }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const today = useCurrentDay();
  const items = useMemo(
    () =>
      groupByDate(photos, today).flatMap(({ period, month, records }) => [
        { id: month ?? period, period, month },
        ...records
      ]),
    [photos, today]
  );

  function renderItem({ item }) {
    if (item.period) {
      return (
        <SectionHeader title={item.month ?? t(`date.${item.period}`)} style={styles.heading} />
      );
    }
    return (
      <PhotoCard
        photo={item}
        isSelecting={selectedIds !== null}
        isSelected={selectedIds?.includes(item.id) ?? false}
        onToggle={onToggle}
      />
    );
  }

  return (
    <Grid
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      overrideItemLayout={setItemSpan}
      ListHeaderComponent={
        <View style={styles.summary}>
          <Lock size={14} color={colors.textMuted} />
          <AppText variant="caption" color="textMuted" style={styles.summaryText}>
            {t('references.summary', { count: photos.length })}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: GRID_INSET },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: SPACING.xs
  },
  summaryText: { flexShrink: 1 }
});
