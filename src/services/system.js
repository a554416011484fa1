import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance, BackHandler } from 'react-native';

/**
 * The operating system's own UI. Creating the service holds the splash screen until `hideSplash`.
 *
 * - `setAppearance(appearance)` takes "system", "light" or "dark", for the keyboard and sheets.
 * - `setBackgroundColor(hex)` colours the root view, which shows during screen transitions.
 * - `interceptBackButton(listener)` handles Android's back button. Returns an unsubscribe function.
 */
export function createSystemService() {
  SplashScreen.preventAutoHideAsync();

  return {
    hideSplash: () => SplashScreen.hide(),

    setAppearance(appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    },

    setBackgroundColor: (hex) => SystemUI.setBackgroundColorAsync(hex),

    playHaptic: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),

    openSettings: () => Linking.openSettings(),

    interceptBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    }
  };
}
