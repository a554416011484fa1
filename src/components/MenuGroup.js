import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, RADII, SPACING } from '../constants/theme';
import { createThemedStyles, useThemeColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `items` is an array of `{ icon, label, onPress, detail?, description?, isDestructive? }`. */
export function MenuGroup({ items }) {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View style={styles.group}>
      {items.map(({ icon: Icon, label, detail, description, isDestructive, onPress }, index) => {
        const color = isDestructive ? colors.danger : colors.text;
        return (
          <Touchable
            key={label}
            label={label}
            accessibilityHint={description ?? detail}
            onPress={onPress}
            style={[styles.item, index > 0 && styles.separated]}
          >
            <Icon size={20} color={color} />
            <View style={styles.text}>
              <AppText variant="label" color={color}>
                {label}
              </AppText>
              {description && (
                <AppText variant="caption" color="textMuted">
                  {description}
                </AppText>
              )}
            </View>
            {detail && (
              <AppText variant="caption" color="textMuted" isCompact>
                {detail}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { borderRadius: RADII.card, backgroundColor: colors.surface },
  item: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md
  },
  separated: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  text: { flex: 1, gap: 2 }
}));
