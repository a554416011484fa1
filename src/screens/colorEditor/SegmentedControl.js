import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { RADII, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

export function SegmentedControl({ options, selectedValue, onSelect }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.control}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.tab}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="control" color={isSelected ? 'text' : 'textMuted'} isCompact>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: 'row',
    borderRadius: RADII.field,
    backgroundColor: colors.controlBackground
  },
  tab: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: 3 },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
  selected: { backgroundColor: colors.controlSelected }
}));
