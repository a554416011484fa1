import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExtraThumb, Panel3 } from 'reanimated-color-picker';
import { RELATIONSHIP_HUE_OFFSETS } from '../../libs/color/relationships';
import { PickerThumb } from './PickerThumb';
import { useScrollBlocker } from './useScrollBlocker';

const RELATED_THUMB_SIZE = 26;
// Puts red at the top.
const ROTATION_DEGREES = 270;

/** The hue and saturation disc, with the colours of `relationship` marked. */
export const ColorDisc = memo(function ColorDisc({ size, relationship }) {
  const { t } = useTranslation();
  const gestures = useScrollBlocker();
  return (
    <Panel3
      accessibilityLabel={t('editor.disc')}
      rotate={ROTATION_DEGREES}
      gestures={gestures}
      style={[styles.disc, { width: size }]}
    >
      {RELATIONSHIP_HUE_OFFSETS[relationship].map((hueOffset) => (
        <ExtraThumb
          key={hueOffset}
          hueTransform={hueOffset}
          thumbSize={RELATED_THUMB_SIZE}
          renderThumb={PickerThumb}
        />
      ))}
    </Panel3>
  );
});

const styles = StyleSheet.create({
  disc: { alignSelf: 'center' }
});
