import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../constants/theme';

export const GRID_COLUMN_COUNT = 2;
export const GRID_GAP = SPACING.md;
// Each item and header has this horizontal margin, which makes the gap between the columns.
export const GRID_INSET = GRID_GAP / 2;

const FLOATING_BAR_CLEARANCE = 96;
// A new first item must appear, not push the scroll position down.
const SCROLL_ANCHORING = { disabled: true };

const getItemKey = (item) => item.id;

/** A recycling two-column list whose last row scrolls clear of a floating bottom bar. */
export function Grid(listProps) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      numColumns={GRID_COLUMN_COUNT}
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN - GRID_INSET,
        paddingBottom: insets.bottom + FLOATING_BAR_CLEARANCE
      }}
      {...listProps}
    />
  );
}
