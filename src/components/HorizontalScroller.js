import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../constants/theme';

/** A row inside the screen margins that scrolls out to the screen's edges. */
export function HorizontalScroller({ gap, children, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.content, { gap }]}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN }
});
