import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Loupe } from '../../components/Loupe';
import { useServices, useStores } from '../../hooks/useAppContext';
import { useLoupe } from '../../hooks/useLoupe';
import { createThemedStyles } from '../../hooks/useTheme';
import { getFrameViewport, mapMarkerToPoint, mapPixelToMarker } from '../../libs/capture/frame';
import { pinPoint } from '../../libs/capture/pinPoint';
import { mapPointToPixel } from '../../libs/image/viewport';
import { DraggableMarker } from './DraggableMarker';
import { Scrims } from './Scrims';

/** The frozen picture over the preview. Dragging a marker picks its swatch again. */
export function FrozenView({ frame, viewSize, markerBounds }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { system } = useServices();
  const { liveStore, recentColorStore } = useStores();
  const markers = useStore(liveStore, (state) => state.markers);
  const { loupeStore, touchPoint, moveLoupe, hideLoupe, samplePixel } = useLoupe(
    frame.picture,
    frame.size
  );
  const viewport = getFrameViewport(frame, viewSize);
  const getPixel = (point) => mapPointToPixel(point, viewport, frame.size);

  async function repickSwatch(markerId, point) {
    const pixel = getPixel(point);
    const hex = await samplePixel(pixel);
    if (!hex || liveStore.getState().frozenFrame !== frame) return;
    liveStore.getState().repickSwatch(markerId, hex, mapPixelToMarker(pixel, frame.crop));
    recentColorStore.getState().addRecentColors([hex]);
    system.playHaptic();
  }

  return (
    <>
      <View style={styles.picture}>
        <Image
          accessibilityLabel={t('camera.frozenPicture')}
          source={frame.picture}
          contentFit={frame.isLandscape ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
        <Scrims />
        {markers.map((marker) => (
          <DraggableMarker
            key={marker.id}
            hex={marker.hex}
            point={pinPoint(mapMarkerToPoint(marker, frame.crop, viewport), markerBounds)}
            touchPoint={touchPoint}
            onMove={(point) => moveLoupe(getPixel(point))}
            onDrop={(point) => repickSwatch(marker.id, point)}
            onFinish={hideLoupe}
          />
        ))}
      </View>
      <View style={styles.loupeLayer}>
        <Loupe
          loupeStore={loupeStore}
          touchPoint={touchPoint}
          bounds={{ ...viewSize, top: insets.top }}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picture: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  // Above the controls, which are later siblings.
  loupeLayer: { ...StyleSheet.absoluteFill, zIndex: 1, pointerEvents: 'none' }
}));
