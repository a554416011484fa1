import * as z from 'zod/mini';
import { MAX_RECENT_COLORS } from '../constants/limits';
import { hexSchema, timestampSchema } from '../libs/palette/paletteSchema';
import { createPersistedStore } from './persistence/createPersistedStore';
import { createSingleRowStorage } from './persistence/singleRowStorage';

const recentColorsSchema = z.object({
  colors: z.array(z.object({ hex: hexSchema, usedAt: timestampSchema }))
});

export function createRecentColorStore(persistence) {
  const storage = createSingleRowStorage(persistence, recentColorsSchema);
  return createPersistedStore({ name: 'recentColors', storage }, (set, get) => ({
    colors: [],

    /** The first of `hexColors` becomes the most recent colour. */
    addRecentColors(hexColors) {
      const usedAt = new Date().toISOString();
      const addedColors = [...new Set(hexColors)].map((hex) => ({ hex, usedAt }));
      const otherColors = get().colors.filter(({ hex }) => !hexColors.includes(hex));
      set({ colors: [...addedColors, ...otherColors].slice(0, MAX_RECENT_COLORS) });
    }
  }));
}
