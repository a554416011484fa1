import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useAppContext';

const hasSampledColors = ({ colors }) => colors.some((color) => !color.isExtracted);

/** Calls `onBlocked(action)` in place of leaving while the tray holds sampled colours. */
export function useDiscardGuard(onBlocked) {
  const navigation = useNavigation();
  const { trayStore } = useStores();

  usePreventRemove(useStore(trayStore, hasSampledColors), ({ data }) => {
    // Saving empties the tray and navigates before the next render, so the store is read again.
    if (hasSampledColors(trayStore.getState())) onBlocked(data.action);
    else navigation.dispatch(data.action);
  });
}
