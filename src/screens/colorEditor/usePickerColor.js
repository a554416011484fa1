import { useCallback, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useColorPickerContext } from 'reanimated-color-picker';
import { convertHexToHsb, convertHsbToHex } from '../../libs/color/hsb';

/**
 * Mirrors the picker's unrounded HSB, which its controls change on the UI thread, into React.
 * `loadHsb` and `loadHex` write in the other direction.
 */
export function usePickerColor(initialHex) {
  const { hueValue, saturationValue, brightnessValue } = useColorPickerContext();
  const [hsb, setHsb] = useState(() => convertHexToHsb(initialHex));
  // The last value that React knows. It stops a loaded colour from echoing back after a newer one.
  const mirroredHsb = useSharedValue(hsb);

  useAnimatedReaction(
    () => ({
      hue: hueValue.get(),
      saturation: saturationValue.get(),
      brightness: brightnessValue.get()
    }),
    (current) => {
      const { hue, saturation, brightness } = mirroredHsb.get();
      if (
        current.hue === hue &&
        current.saturation === saturation &&
        current.brightness === brightness
      )
        return;
      mirroredHsb.set(current);
      scheduleOnRN(setHsb, current);
    }
  );

  const loadHsb = useCallback(
    (nextHsb) => {
      setHsb(nextHsb);
      scheduleOnUI(() => {
        'worklet';
        mirroredHsb.set(nextHsb);
        hueValue.set(nextHsb.hue);
        saturationValue.set(nextHsb.saturation);
        brightnessValue.set(nextHsb.brightness);
      });
    },
    [mirroredHsb, hueValue, saturationValue, brightnessValue]
  );

  const loadHex = useCallback((hex) => loadHsb(convertHexToHsb(hex)), [loadHsb]);

  return { hsb, hex: convertHsbToHex(hsb), loadHsb, loadHex };
}
