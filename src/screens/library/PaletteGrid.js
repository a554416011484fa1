import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GRID_INSET, Grid } from '../../components/Grid';
import { IconTile } from '../../components/IconTile';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { PaletteCard } from './PaletteCard';
import { SwatchFan } from './SwatchFan';

function EmptyGrid({ isSearching }) {
  const { t } = useTranslation();
  return (
    <View style={styles.empty}>
      {isSearching ? <IconTile icon={SearchX} size={72} /> : <SwatchFan height={100} />}
      <AppText role="heading" variant="section" style={styles.emptyTitle}>
        {isSearching ? t('search.emptyTitle') : t('library.emptyTitle')}
      </AppText>
      <AppText color="textMuted" style={styles.emptyMessage}>
        {isSearching ? t('search.emptyMessage') : t('library.referencesOnlyMessage')}
      </AppText>
    </View>
  );
}

export function PaletteGrid({ palettes, isSearching, header, onOpenMenu }) {
  const { t } = useTranslation();
  return (
    <Grid
      data={palettes}
      renderItem={({ item }) => <PaletteCard palette={item} onOpenMenu={onOpenMenu} />}
      ListHeaderComponent={
        <>
          {header}
          {palettes.length > 0 && (
            <SectionHeader title={t('library.palettes')} style={styles.sectionHeader}>
              <AppText variant="captionStrong" color="textMuted">
                {palettes.length}
              </AppText>
            </SectionHeader>
          )}
        </>
      }
      ListEmptyComponent={<EmptyGrid isSearching={isSearching} />}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginHorizontal: GRID_INSET },
  empty: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xxl },
  emptyTitle: { marginTop: SPACING.md, textAlign: 'center' },
  emptyMessage: { maxWidth: 300, textAlign: 'center' }
});
