import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Hairline } from '../../components/Hairline';
import { MOTION_DURATION_MS, RADII } from '../../constants/theme';
import { clampNumber } from '../../libs/math/clampNumber';
import { SwatchRow } from './SwatchRow';

const MIN_ROW_HEIGHT = 64;
const MAX_ROW_HEIGHT = 200;
// The rows share this fraction of the window's height, within those limits.
const LIST_HEIGHT_FRACTION = 0.59;

export function SwatchList({ swatches, actions, scrollRef }) {
  const isMotionReduced = useReducedMotion();
  const listHeight = useWindowDimensions().height * LIST_HEIGHT_FRACTION;
  const swatchCount = swatches.length;
  const rowHeight = clampNumber(
    Math.floor(listHeight / swatchCount),
    MIN_ROW_HEIGHT,
    MAX_ROW_HEIGHT
  );

  const renderItem = useCallback(
    ({ item, index }) => (
      <SwatchRow
        swatch={item}
        index={index}
        swatchCount={swatchCount}
        minHeight={rowHeight}
        actions={actions}
      />
    ),
    [swatchCount, rowHeight, actions]
  );

  function handleDragEnd({ key, fromIndex, toIndex }) {
    if (fromIndex !== toIndex) actions.moveSwatch(key, toIndex);
  }

  return (
    <View style={styles.list}>
      <Sortable.Grid
        data={swatches}
        renderItem={renderItem}
        columns={1}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={isMotionReduced ? 1 : 1.03}
        activeItemShadowOpacity={0.35}
        inactiveItemOpacity={1}
        activationAnimationDuration={MOTION_DURATION_MS}
        dropAnimationDuration={MOTION_DURATION_MS}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragEnd={handleDragEnd}
      />
      <Hairline borderRadius={RADII.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { overflow: 'hidden', borderRadius: RADII.card }
});
