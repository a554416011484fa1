import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useServices, useStores } from '../../hooks/useAppContext';
import { useCaptureLoop } from './useCaptureLoop';

/** The camera preview, with pinch to zoom. It feeds the live store while `isCapturing`. */
export function Viewfinder({ viewSize, isCapturing, isTorchOn, onFailure }) {
  const { Preview } = useServices().camera;
  const [isReady, setIsReady] = useState(false);
  const { liveStore } = useStores();
  const zoomFactor = useStore(liveStore, (state) => state.zoomFactor);
  const { scaleZoom } = liveStore.getState();
  const previewRef = useCaptureLoop({ viewSize, isRunning: isReady && isCapturing, onFailure });

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .enabled(isCapturing)
    .onChange(({ scaleChange }) => scaleZoom(scaleChange));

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
