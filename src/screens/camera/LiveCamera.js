import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useStores } from '../../hooks/useAppContext';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { CameraControls } from './CameraControls';
import { CameraHeader } from './CameraHeader';
import { FrozenView } from './FrozenView';
import { LiveMarkers } from './LiveMarkers';
import { SaveFrozenPaletteForm } from './SaveFrozenPaletteForm';
import { Scrims } from './Scrims';
import { useMarkerBounds } from './useMarkerBounds';
import { Viewfinder } from './Viewfinder';

function getStatus({ isFrozen, hasFailed, isAppActive, hasSwatches }) {
  if (isFrozen) return 'frozen';
  if (hasFailed) return 'failed';
  if (!isAppActive) return 'paused';
  return hasSwatches ? 'live' : 'starting';
}

export function LiveCamera({ hasPermission, onFailure }) {
  const { t } = useTranslation();
  const { liveStore } = useStores();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const frozenFrame = useStore(liveStore, (state) => state.frozenFrame);
  const hasSwatches = useStore(liveStore, (state) => state.swatches.length > 0);
  const [viewSize, onLayout] = useLayoutSize();
  const [controlsSize, onControlsLayout] = useLayoutSize();
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  const markerBounds = useMarkerBounds(viewSize, controlsSize);

  const status = getStatus({ isFrozen: frozenFrame !== null, hasFailed, isAppActive, hasSwatches });
  const isCapturing = status === 'live' || status === 'starting';
  const closeSheet = () => setIsSaveSheetOpen(false);

  function handleFailure() {
    setHasFailed(true);
    onFailure();
  }

  return (
    <Screen
      sheet={isSaveSheetOpen && <SaveFrozenPaletteForm onCancel={closeSheet} />}
      onCloseSheet={closeSheet}
      toastPosition="top"
      onLayout={onLayout}
    >
      {/* Unmounting the viewfinder is what releases the camera while another screen covers it. */}
      {hasPermission && isFocused && !hasFailed && viewSize && (
        <Viewfinder
          viewSize={viewSize}
          isCapturing={isCapturing}
          isTorchOn={isTorchOn && isCapturing}
          onFailure={handleFailure}
        />
      )}
      {status === 'live' && <LiveMarkers viewSize={viewSize} bounds={markerBounds} />}
      {status === 'frozen' ? (
        <FrozenView frame={frozenFrame} viewSize={viewSize} markerBounds={markerBounds} />
      ) : (
        <Scrims isDimmed={status === 'paused'} />
      )}
      <View style={styles.overlay}>
        <CameraHeader
          status={status}
          isTorchOn={isTorchOn}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        />
        {status === 'failed' ? (
          <EmptyState
            icon={CameraOff}
            title={t('camera.failedTitle')}
            message={t('camera.failedMessage')}
          >
            <Button label={t('common.tryAgain')} onPress={() => setHasFailed(false)} />
          </EmptyState>
        ) : (
          <CameraControls
            status={status}
            onSave={() => setIsSaveSheetOpen(true)}
            onLayout={onControlsLayout}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' }
});
