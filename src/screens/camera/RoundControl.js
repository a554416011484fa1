import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/theme';

export function RoundControl({ icon: Icon, label, color, backgroundColor, ...props }) {
  return (
    <Touchable label={label} style={styles.control} {...props}>
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon size={22} color={color} />
      </View>
      <AppText variant="captionStrong" isCompact style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, maxWidth: 110, alignItems: 'center', gap: SPACING.xs, marginTop: 11 },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full
  },
  label: { textAlign: 'center' }
});
