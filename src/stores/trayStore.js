import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { MAX_TRAY_COLORS } from '../constants/limits';

const createTrayColor = (hex, isExtracted) => ({ id: createUuid(), hex, isExtracted });

/** The Photo Sampler's tray, in memory only. */
export function createTrayStore() {
  return createStore((set, get) => ({
    colors: [],

    /** Returns false, and adds nothing, if the tray is full. */
    addSampledColor(hex) {
      if (get().colors.length === MAX_TRAY_COLORS) return false;
      set({ colors: [...get().colors, createTrayColor(hex, false)] });
      return true;
    },

    /**
     * Replaces the earlier extracted colours, and fills only the slots that sampled ones leave.
     * Returns whether all of `hexColors` fitted.
     */
    setExtractedColors(hexColors) {
      const sampledColors = get().colors.filter((color) => !color.isExtracted);
      const extractedColors = hexColors
        .filter((hex) => !sampledColors.some((color) => color.hex === hex))
        .map((hex) => createTrayColor(hex, true));
      const colors = [...sampledColors, ...extractedColors];
      set({ colors: colors.slice(0, MAX_TRAY_COLORS) });
      return colors.length <= MAX_TRAY_COLORS;
    },

    /** An edited colour counts as sampled, so the next extraction keeps it. */
    editColor(colorId, hex) {
      const applyEdit = (color) =>
        color.id === colorId && color.hex !== hex ? { ...color, hex, isExtracted: false } : color;
      set({ colors: get().colors.map(applyEdit) });
    },

    removeColor(colorId) {
      set({ colors: get().colors.filter((color) => color.id !== colorId) });
    },

    clearColors() {
      set({ colors: [] });
    },

    /** Puts cleared `colors` back, in the slots that colours added since then leave free. */
    restoreColors(colors) {
      const freeCount = MAX_TRAY_COLORS - get().colors.length;
      set({ colors: [...colors.slice(0, freeCount), ...get().colors] });
    }
  }));
}
