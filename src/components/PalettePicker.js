import Plus from 'lucide-react-native/icons/plus';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { MAX_PALETTE_COLORS } from '../constants/limits';
import { RADII, SCREEN_MARGIN, SPACING } from '../constants/theme';
import { usePalettes } from '../hooks/usePalettes';
import { createThemedStyles } from '../hooks/useTheme';
import { getHexColors } from '../libs/palette/palette';
import { AppText } from './AppText';
import { Button } from './Button';
import { SearchField } from './SearchField';
import { SheetContent } from './SheetContent';
import { SwatchStrip } from './SwatchStrip';
import { Touchable } from './Touchable';

const MIN_SEARCHABLE_COUNT = 7;

function PaletteOption({ palette, colorCount, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const freeCount = MAX_PALETTE_COLORS - palette.swatches.length;
  const hasCapacity = colorCount <= freeCount;
  const detail = hasCapacity
    ? t('common.colorCount', { count: palette.swatches.length })
    : t('picker.freeCount', { count: freeCount, limit: MAX_PALETTE_COLORS });
  return (
    <Touchable
      label={`${palette.name}, ${detail}`}
      disabled={!hasCapacity}
      onPress={() => onSelect(palette)}
      style={[styles.option, !hasCapacity && styles.unavailable]}
    >
      <SwatchStrip hexColors={getHexColors(palette)} style={styles.strip} />
      <View style={styles.text}>
        <AppText variant="strong" color={hasCapacity ? 'text' : 'textMuted'} numberOfLines={1}>
          {palette.name}
        </AppText>
        <AppText variant="caption" color={hasCapacity ? 'textMuted' : 'danger'}>
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Sheet content that picks a palette with capacity for `colorCount` more colours. */
export function PalettePicker({ colorCount, onSelect, onCreate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const { palettes, matches } = usePalettes(query);

  if (palettes.length === 0) {
    return (
      <SheetContent icon={SwatchBook} title={t('library.emptyTitle')} message={t('picker.empty')}>
        <Button icon={Plus} label={t('library.newPalette')} onPress={onCreate} />
      </SheetContent>
    );
  }

  return (
    <>
      <AppText role="heading" variant="section" style={styles.title}>
        {t('picker.title', { count: colorCount })}
      </AppText>
      {palettes.length >= MIN_SEARCHABLE_COUNT && <SearchField query={query} onChange={setQuery} />}
      <FlatList
        data={matches}
        renderItem={({ item }) => (
          <PaletteOption palette={item} colorCount={colorCount} onSelect={onSelect} />
        )}
        ListEmptyComponent={<AppText color="textMuted">{t('search.emptyTitle')}</AppText>}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('library.newPalette')}
        onPress={onCreate}
        style={styles.createButton}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
  list: { flexGrow: 0, maxHeight: 390 },
  listContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.surface
  },
  // Not dimmed like other disabled controls, because the row says why it is unavailable.
  unavailable: { opacity: 1, backgroundColor: colors.background },
  strip: { width: 96 },
  text: { flex: 1 },
  createButton: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.md }
}));
