import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** Fills the remaining space with an `icon` or an `illustration`, text, and `children` as actions. */
export function EmptyState({ icon, illustration, title, message, children }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {icon ? <IconTile icon={icon} /> : illustration}
      <View style={styles.text}>
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="textMuted" style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.xxl
  },
  text: { maxWidth: 322, gap: SPACING.sm },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 322, gap: SPACING.md }
});
