import * as z from 'zod/mini';
import { DEFAULT_EXTRACT_COUNT, MAX_EXTRACT_COUNT, MIN_EXTRACT_COUNT } from '../constants/limits';
import { timestampSchema } from '../libs/palette/paletteSchema';
import { createPersistedStore } from './persistence/createPersistedStore';
import { createSingleRowStorage } from './persistence/singleRowStorage';

const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  extractCount: z.int().check(z.gte(MIN_EXTRACT_COUNT), z.lte(MAX_EXTRACT_COUNT)),
  syncEnabled: z.boolean(),
  lastSyncAt: z.nullable(timestampSchema)
});

export function createSettingsStore(persistence) {
  const storage = createSingleRowStorage(persistence, settingsSchema);
  return createPersistedStore({ name: 'settings', storage }, (set) => ({
    appearance: 'system',
    extractCount: DEFAULT_EXTRACT_COUNT,
    syncEnabled: false,
    lastSyncAt: null,

    updateSettings: (changes) => set(changes)
  }));
}
