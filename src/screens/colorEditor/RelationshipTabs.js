import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HorizontalScroller } from '../../components/HorizontalScroller';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { RELATIONSHIP_HUE_OFFSETS } from '../../libs/color/relationships';

export const RelationshipTabs = memo(function RelationshipTabs({ selectedRelationship, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HorizontalScroller role="tablist" gap={6}>
      {Object.keys(RELATIONSHIP_HUE_OFFSETS).map((relationship) => {
        const label = t(`editor.relationshipNames.${relationship}`);
        const isSelected = relationship === selectedRelationship;
        return (
          <Touchable
            key={relationship}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(relationship)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText variant="captionStrong" color={isSelected ? 'background' : 'text'}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </HorizontalScroller>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tab: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.full,
    backgroundColor: colors.controlBackground
  },
  selected: { backgroundColor: colors.text }
}));
