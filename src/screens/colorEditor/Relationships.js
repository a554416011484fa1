import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Hairline } from '../../components/Hairline';
import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { getContrastColor } from '../../libs/color/contrast';
import { getRelatedColors } from '../../libs/color/relationships';
import { RelationshipTabs } from './RelationshipTabs';

function HexLabel({ hex }) {
  return (
    <AppText variant="monoSmall" color={getContrastColor(hex)} allowFontScaling={false}>
      {hex}
    </AppText>
  );
}

function RelatedChip({ hex, isStaged, onLoad, onToggleStaged }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.chip, { backgroundColor: hex }]}>
      <Touchable label={t('editor.load', { hex })} onPress={onLoad} style={styles.value}>
        <HexLabel hex={hex} />
      </Touchable>
      <IconButton
        role="checkbox"
        icon={isStaged ? CircleCheck : CirclePlus}
        label={t('editor.stage', { hex })}
        aria-checked={isStaged}
        color={getContrastColor(hex)}
        background="transparent"
        iconSize={22}
        onPress={onToggleStaged}
      />
    </View>
  );
}

export function Relationships({
  hsb,
  hex,
  relationship,
  stagedColors,
  onSelectRelationship,
  onLoad,
  onToggleStaged
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const relatedColors = getRelatedColors(hsb, relationship);
  const isGray = relatedColors.every((color) => color.hex === hex);

  return (
    <View>
      <SectionHeader title={t('editor.relationships')} style={styles.header} />
      <RelationshipTabs selectedRelationship={relationship} onSelect={onSelectRelationship} />
      {isGray ? (
        <View style={[styles.strip, styles.hint]}>
          <AppText variant="caption" color="textMuted">
            {t('editor.grayHint')}
          </AppText>
        </View>
      ) : (
        <View style={styles.strip}>
          <View style={[styles.chip, { backgroundColor: hex }]}>
            <View style={styles.value}>
              <HexLabel hex={hex} />
            </View>
          </View>
          {relatedColors.map((color, index) => (
            <RelatedChip
              key={index}
              hex={color.hex}
              isStaged={stagedColors.includes(color.hex)}
              onLoad={() => onLoad(color.hsb)}
              onToggleStaged={() => onToggleStaged(color.hex)}
            />
          ))}
          <Hairline borderRadius={RADII.field} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { marginBottom: -SPACING.sm },
  strip: {
    minHeight: 56,
    flexDirection: 'row',
    marginTop: 2,
    overflow: 'hidden',
    borderRadius: RADII.field
  },
  hint: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface
  },
  // The button wraps below the value in a narrow chip. The overlap hides seams.
  chip: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', marginRight: -1, paddingVertical: 6 },
  value: {
    flexGrow: 1,
    minWidth: 66,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingLeft: SPACING.md
  }
}));
