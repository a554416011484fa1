import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { THEME_COLORS } from '../constants/theme';
import { useServices, useStores } from './useAppContext';

/** Applies the Appearance setting to the system's UI, and returns "light" or "dark". */
export function useAppearance() {
  const { system } = useServices();
  const appearance = useStore(useStores().settingsStore, (state) => state.appearance);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useEffect(() => {
    system.setAppearance(appearance);
  }, [system, appearance]);

  useEffect(() => {
    system.setBackgroundColor(THEME_COLORS[colorScheme].background);
  }, [system, colorScheme]);

  return colorScheme;
}
