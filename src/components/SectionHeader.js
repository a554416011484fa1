import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { AppText } from './AppText';

/** A section title, with `children` at the right edge. */
export function SectionHeader({ title, style, children }) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm
  },
  title: { flex: 1 }
});
