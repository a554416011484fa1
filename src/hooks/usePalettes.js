import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import { normalizeSearchText } from '../libs/palette/paletteNames';
import { selectPalettes } from '../stores/paletteStore';
import { useStores } from './useAppContext';

/** Returns all palettes, most recently edited first, and those whose name contains `query`. */
export function usePalettes(query) {
  const state = useStore(useStores().paletteStore);
  const palettes = useMemo(() => selectPalettes(state), [state]);

  const searchText = normalizeSearchText(useDeferredValue(query));
  const isSearching = searchText !== '';
  const searchNames = useMemo(
    () => (isSearching ? palettes.map(({ name }) => normalizeSearchText(name)) : null),
    [palettes, isSearching]
  );
  const matches = useMemo(
    () =>
      searchNames
        ? palettes.filter((_, index) => searchNames[index].includes(searchText))
        : palettes,
    [palettes, searchNames, searchText]
  );

  return { palettes, matches, isSearching };
}
