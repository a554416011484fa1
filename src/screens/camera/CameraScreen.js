import { useLayoutEffect } from 'react';
import { useStores } from '../../hooks/useAppContext';
import { ColorSchemeContext } from '../../hooks/useTheme';
import { LiveCamera } from './LiveCamera';
import { PermissionNotice } from './PermissionNotice';
import { useCameraPermission } from './useCameraPermission';

export function CameraScreen() {
  const { liveStore, settingsStore } = useStores();
  const { permission, refreshPermission } = useCameraPermission();

  useLayoutEffect(() => {
    const { setColorCount, resetSession } = liveStore.getState();
    setColorCount(settingsStore.getState().extractCount);
    return resetSession;
  }, [liveStore, settingsStore]);

  if (permission === 'requesting' || permission === 'denied') {
    return <PermissionNotice permission={permission} />;
  }

  // The controls over the camera image are dark in both themes.
  return (
    <ColorSchemeContext value="dark">
      <LiveCamera hasPermission={permission === 'granted'} onFailure={refreshPermission} />
    </ColorSchemeContext>
  );
}
