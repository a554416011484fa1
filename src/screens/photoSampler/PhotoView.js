import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { Loupe } from '../../components/Loupe';
import { useLoupe } from '../../hooks/useLoupe';
import { getFitViewport } from '../../libs/image/viewport';
import { DetailLayer } from './DetailLayer';
import { PhotoLayer } from './PhotoLayer';
import { useSampleGestures } from './useSampleGestures';
import { useZoomGestures } from './useZoomGestures';

/** The zoomable photo, with the eyedropper's loupe. `onSample` receives a HEX value. */
export function PhotoView({ photo, viewSize, isEyedropperOn, onSample }) {
  const { t } = useTranslation();
  const { size, preview } = photo;
  const fitViewport = getFitViewport(size, viewSize);
  const viewport = useSharedValue(fitViewport);
  const [settledViewport, setSettledViewport] = useState(fitViewport);
  const loupe = useLoupe(photo.image, size);

  // Pinch and pan end together and both report. An equal viewport must not reload the detail.
  function settleViewport(nextViewport) {
    setSettledViewport((previous) => (shallow(previous, nextViewport) ? previous : nextViewport));
  }

  async function samplePixel(pixel) {
    const hex = await loupe.samplePixel(pixel);
    if (hex) onSample(hex);
  }

  const { pinch, pan, doubleTap } = useZoomGestures({
    viewport,
    imageSize: size,
    viewSize,
    panPointerCount: isEyedropperOn ? 2 : 1,
    onSettle: settleViewport
  });
  const { drag, tap } = useSampleGestures({
    viewport,
    imageSize: size,
    loupe,
    isEnabled: isEyedropperOn,
    onSample: samplePixel
  });
  const gesture = Gesture.Simultaneous(
    pinch,
    pan,
    Gesture.Race(drag, Gesture.Exclusive(doubleTap, tap))
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('sampler.photo')}
          style={styles.clip}
          collapsable={false}
        >
          <PhotoLayer
            rect={{ x: 0, y: 0, ...size }}
            layoutScale={fitViewport.scale}
            viewport={viewport}
          >
            <Image
              aria-hidden
              source={preview}
              contentFit="fill"
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
            />
          </PhotoLayer>
          <DetailLayer
            photo={photo}
            viewSize={viewSize}
            viewport={viewport}
            settledViewport={settledViewport}
          />
        </View>
      </GestureDetector>
      <Loupe
        loupeStore={loupe.loupeStore}
        touchPoint={loupe.touchPoint}
        bounds={{ ...viewSize, top: 4 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' }
});
