import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { createThemedStyles, useThemeColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

/** An inline warning with one action. */
export function Notice({ title, message, actionLabel, onAction, style }) {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View role="alert" style={[styles.notice, style]}>
      <TriangleAlert size={20} color={colors.danger} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
        <TextButton label={actionLabel} onPress={onAction} style={styles.action} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface
  },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', alignItems: 'flex-start' }
}));
