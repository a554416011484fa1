import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';

/** Returns the distance from the screen's bottom edge that clears the home or navigation bar. */
export function useBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
}
