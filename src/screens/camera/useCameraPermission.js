import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useAppContext';

/**
 * Prompts once if the system allows it, and reads the permission again whenever the app returns
 * to the foreground. `permission` is "checking", "requesting", "granted" or "denied".
 */
export function useCameraPermission() {
  const { appState, camera } = useServices();
  const [permission, setPermission] = useState('checking');

  const refreshPermission = useCallback(async () => {
    const { granted } = await camera.getPermission();
    setPermission(granted ? 'granted' : 'denied');
  }, [camera]);

  useEffect(() => {
    async function requestPermission() {
      let response = await camera.getPermission();
      if (!response.granted && response.canAskAgain) {
        setPermission('requesting');
        response = await camera.requestPermission();
      }
      setPermission(response.granted ? 'granted' : 'denied');
    }
    requestPermission().catch(() => setPermission('denied'));
  }, [camera]);

  // The system prompt itself deactivates the app, so returns count only after it is answered.
  const isAnswered = permission === 'granted' || permission === 'denied';
  useEffect(() => {
    if (!isAnswered) return undefined;
    return appState.subscribe((isActive) => isActive && refreshPermission());
  }, [isAnswered, appState, refreshPermission]);

  return { permission, refreshPermission };
}
