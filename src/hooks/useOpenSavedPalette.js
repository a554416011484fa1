import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../constants/routes';

/** Returns a function that opens Palette Detail directly above Library, ending the current flow. */
export function useOpenSavedPalette() {
  const navigation = useNavigation();

  return function openSavedPalette(paletteId) {
    const state = navigation.getState();
    const routes = [state.routes[0], { name: ROUTES.paletteDetail, params: { paletteId } }];
    navigation.reset({ ...state, routes, index: 1 });
  };
}
