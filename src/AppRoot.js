import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FailureScreen } from './components/FailureScreen';
import { useAppearance } from './hooks/useAppearance';
import { useServices, useStores } from './hooks/useAppContext';
import { ColorSchemeContext } from './hooks/useTheme';
import { useWriteFailureHandling } from './hooks/useWriteFailureHandling';
import { Navigator } from './Navigator';

const FONT_ASSETS = { DMMono_500Medium, DMSans_400Regular, DMSans_500Medium, DMSans_700Bold };

/** Loads the fonts and the stored data behind the splash screen, then shows the app. */
export function AppRoot() {
  const { system } = useServices();
  const { cloudSyncStore, storageStatusStore, loadStores } = useStores();
  const loadStatus = useStore(storageStatusStore, (state) => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);
  const colorScheme = useAppearance();
  useWriteFailureHandling();

  useEffect(() => {
    loadStores();
  }, [loadStores]);

  useEffect(() => {
    if (isReady) system.hideSplash();
  }, [isReady, system]);

  useEffect(
    () => (loadStatus === 'loaded' ? cloudSyncStore.getState().startSync() : undefined),
    [loadStatus, cloudSyncStore]
  );

  if (!isReady) return null;
  return (
    <ColorSchemeContext value={colorScheme}>
      <ErrorBoundary>
        {loadStatus === 'loaded' ? (
          <Navigator />
        ) : (
          <FailureScreen reason="load" onRetry={loadStores} />
        )}
      </ErrorBoundary>
    </ColorSchemeContext>
  );
}
