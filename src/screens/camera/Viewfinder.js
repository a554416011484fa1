import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../hooks/useAppContext';
import { clampNumber } from '../../libs/math/clampNumber';
import { useCaptureLoop } from './useCaptureLoop';

const MAX_ZOOM_FACTOR = 8;

/** The camera preview, with pinch to zoom. It feeds the live store while `isCapturing`. */
export function Viewfinder({ viewSize, isCapturing, isTorchOn, onFailure }) {
  const { Preview } = useServices().camera;
  const [isReady, setIsReady] = useState(false);
  const [zoomFactor, setZoomFactor] = useState(1);
  const previewRef = useCaptureLoop({ viewSize, isRunning: isReady && isCapturing, onFailure });

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .enabled(isCapturing)
    .onChange(({ scaleChange }) => {
      setZoomFactor((factor) => clampNumber(factor * scaleChange, 1, MAX_ZOOM_FACTOR));
    });

  return (
    <GestureDetector gesture={pinchGesture}>
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        <Preview
          ref={previewRef}
          style={StyleSheet.absoluteFill}
          isTorchOn={isTorchOn}
          zoomFactor={zoomFactor}
          onReady={() => setIsReady(true)}
          onError={onFailure}
        />
      </View>
    </GestureDetector>
  );
}
