import { AppState } from 'react-native';

/**
 * Whether the app is in the foreground and receiving events. iOS's "inactive" state, during a call
 * or in the app switcher, is not active. `subscribe(listener)` returns its unsubscribe function.
 */
export function createAppStateService() {
  return {
    isActive: () => AppState.currentState === 'active',

    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active')
      );
      return () => subscription.remove();
    }
  };
}
