import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { SPACING, THEME_COLORS } from '../../constants/theme';
import { getContrastColor } from '../../libs/color/contrast';

// The light theme's red reads as destructive beside any swatch, so both themes use it.
const { danger: DELETE_BACKGROUND, onDanger: DELETE_FOREGROUND } = THEME_COLORS.light;
// A closed row ignores a drag to the right, which belongs to iOS's back swipe.
const IGNORED_DRAG_OFFSET = 1000;

export function SwatchRow({ swatch, index, swatchCount, minHeight, actions }) {
  const { t } = useTranslation();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const { id, hex, label } = swatch;
  const color = getContrastColor(hex);

  function deleteSwatch() {
    swipeableRef.current.close();
    actions.deleteSwatch(swatch, index);
  }

  const actionHandlers = {
    ...(index > 0 && { moveUp: () => actions.moveSwatch(id, index - 1) }),
    ...(index < swatchCount - 1 && { moveDown: () => actions.moveSwatch(id, index + 1) }),
    delete: deleteSwatch
  };

  const renderDeleteButton = () => (
    <Touchable
      label={t('detail.deleteColor', { hex })}
      aria-hidden={!isSwiped}
      onPress={deleteSwatch}
      style={styles.delete}
    >
      <Trash size={20} color={DELETE_FOREGROUND} />
      <AppText variant="captionStrong" color={DELETE_FOREGROUND} isCompact>
        {t('common.delete')}
      </AppText>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteButton}
      overshootRight={false}
      dragOffsetFromLeftEdge={isSwiped ? undefined : IGNORED_DRAG_OFFSET}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View style={[styles.row, { minHeight, backgroundColor: hex }]}>
        <Touchable
          label={[t('common.swatch', { hex }), label].filter(Boolean).join(', ')}
          accessibilityHint={t('common.editHint')}
          accessibilityActions={Object.keys(actionHandlers).map((name) => ({
            name,
            label: t(`detail.actions.${name}`)
          }))}
          onAccessibilityAction={({ nativeEvent }) => actionHandlers[nativeEvent.actionName]()}
          onPress={isSwiped ? undefined : () => actions.editSwatch(swatch)}
          style={styles.text}
        >
          <AppText variant="monoLarge" color={color}>
            {hex}
          </AppText>
          {label && (
            <AppText variant="caption" color={color}>
              {label}
            </AppText>
          )}
        </Touchable>
        <Sortable.Handle style={styles.handle}>
          <View testID="drag-handle">
            <GripVertical size={20} color={color} />
          </View>
        </Sortable.Handle>
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  text: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingLeft: SPACING.xl,
    paddingVertical: SPACING.sm
  },
  handle: { width: 56, alignItems: 'center', justifyContent: 'center' },
  delete: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: DELETE_BACKGROUND
  }
});
