import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** The scrolling body of a sheet: an optional icon, a title, an optional message, then children. */
export function SheetContent({ icon, iconColor, title, message, children }) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {icon && <IconTile icon={icon} color={iconColor} size={56} />}
      <View style={styles.heading}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {message && <AppText color="textMuted">{message}</AppText>}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  heading: { gap: 6, marginBottom: 2 }
});
