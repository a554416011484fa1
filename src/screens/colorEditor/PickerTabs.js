import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  BlueSlider,
  BrightnessSlider,
  GreenSlider,
  HueSlider,
  RedSlider,
  SaturationSlider
} from 'reanimated-color-picker';
import { SPACING } from '../../constants/theme';
import { convertHexToRgb } from '../../libs/color/hex';
import { ChannelSlider } from './ChannelSlider';
import { ColorDisc } from './ColorDisc';
import { SegmentedControl } from './SegmentedControl';

const TABS = ['disc', 'rgb', 'hsb'];
const MAX_DISC_SIZE = 200;
const SLIDER_ROW_HEIGHT = 52;

export function PickerTabs({ hsb, hex, relationship }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('disc');
  const discSize = Math.min(MAX_DISC_SIZE, Math.round(useWindowDimensions().height * 0.28));
  const { r, g, b } = convertHexToRgb(hex);
  const brightnessText = t('editor.percent', { value: Math.round(hsb.brightness) });

  return (
    <View>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`editor.tabs.${value}`) }))}
        selectedValue={tab}
        onSelect={setTab}
      />
      {/* Every tab has the same height, so that the sections below it stay in position. */}
      <View style={[styles.panel, { minHeight: discSize + SLIDER_ROW_HEIGHT }]}>
        {tab === 'disc' && (
          <>
            <ColorDisc size={discSize} relationship={relationship} />
            <ChannelSlider
              slider={BrightnessSlider}
              channel="brightness"
              text={brightnessText}
              hasIcon
            />
          </>
        )}
        {tab === 'rgb' && (
          <>
            <ChannelSlider slider={RedSlider} channel="red" text={r} />
            <ChannelSlider slider={GreenSlider} channel="green" text={g} />
            <ChannelSlider slider={BlueSlider} channel="blue" text={b} />
          </>
        )}
        {tab === 'hsb' && (
          <>
            <ChannelSlider
              slider={HueSlider}
              channel="hue"
              text={t('editor.degrees', { value: Math.round(hsb.hue) })}
            />
            <ChannelSlider
              slider={SaturationSlider}
              channel="saturation"
              text={t('editor.percent', { value: Math.round(hsb.saturation) })}
            />
            <ChannelSlider slider={BrightnessSlider} channel="brightness" text={brightnessText} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'space-around', marginTop: SPACING.md, marginBottom: -SPACING.md }
});
