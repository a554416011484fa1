/** The system service. It records its calls, and `pressBackButton` acts as Android's button. */
export function createFakeSystem() {
  let backListeners = [];

  const system = {
    isSplashVisible: true,
    appearance: null,
    backgroundColor: null,
    hapticCount: 0,
    settingsOpenCount: 0,

    hideSplash() {
      system.isSplashVisible = false;
    },

    setAppearance(appearance) {
      system.appearance = appearance;
    },

    setBackgroundColor(hex) {
      system.backgroundColor = hex;
    },

    playHaptic() {
      system.hapticCount += 1;
    },

    openSettings() {
      system.settingsOpenCount += 1;
    },

    interceptBackButton(listener) {
      backListeners = [listener, ...backListeners];
      return () => {
        backListeners = backListeners.filter((other) => other !== listener);
      };
    },

    pressBackButton() {
      backListeners[0]?.();
    }
  };
  return system;
}
