import {
  createPalette,
  createSwatch,
  isDeleted,
  isTombstoneExpired,
  normalizeLabel,
  normalizeName,
  purgeTombstoneContent,
  revisePalette
} from '../libs/palette/palette';
import { appendNameSuffix } from '../libs/palette/paletteNames';
import { paletteSchema } from '../libs/palette/paletteSchema';
import { createPersistedStore } from './persistence/createPersistedStore';
import { createRecordStorage } from './persistence/recordStorage';

/** Returns the palette with `paletteId`, or null if it is absent or deleted. */
export function selectPalette({ records }, paletteId) {
  const palette = records[paletteId];
  return palette && !isDeleted(palette) ? palette : null;
}

/** Returns the palettes that are not deleted, most recently edited first. */
export function selectPalettes({ records }) {
  return Object.values(records)
    .filter((palette) => !isDeleted(palette))
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
}

/** Returns the palettes, other than deleted ones, that link any of `photoIds`. */
export function selectLinkingPalettes({ records }, photoIds) {
  const photoIdSet = new Set(photoIds);
  return Object.values(records).filter(
    (palette) => !isDeleted(palette) && photoIdSet.has(palette.referencePhotoId)
  );
}

/** `records` holds palettes and tombstones by id. Every local edit passes through `editPalette`. */
export function createPaletteStore(persistence, settingsStore) {
  const storage = createRecordStorage(persistence, paletteSchema);
  const getSyncStateAfterEdit = () => (settingsStore.getState().syncEnabled ? 'pending' : 'local');

  return createPersistedStore({ name: 'palettes', storage }, (set, get) => {
    function getPalette(paletteId) {
      const palette = selectPalette(get(), paletteId);
      if (!palette) throw new RangeError(`paletteId ${paletteId} is absent or deleted`);
      return palette;
    }

    function editPalette(paletteId, changes) {
      const syncState = getSyncStateAfterEdit();
      get().putPalettes([revisePalette(getPalette(paletteId), { ...changes, syncState })]);
    }

    return {
      records: {},

      /** Stores `palettes` as they are, without a new `updatedAt`. */
      putPalettes(palettes) {
        if (palettes.length === 0) return;
        const records = { ...get().records };
        for (const palette of palettes) records[palette.id] = palette;
        set({ records });
      },

      /** Takes the fields of `createPalette`, and returns the new palette's id. */
      addPalette(fields) {
        const palette = createPalette({ ...fields, syncState: getSyncStateAfterEdit() });
        get().putPalettes([palette]);
        return palette.id;
      },

      duplicatePalette(paletteId, nameSuffix) {
        const { name, swatches, source, referencePhotoId } = getPalette(paletteId);
        const copyName = appendNameSuffix(name, nameSuffix);
        return get().addPalette({ name: copyName, colors: swatches, source, referencePhotoId });
      },

      renamePalette(paletteId, text) {
        const name = normalizeName(text);
        if (name !== getPalette(paletteId).name) editPalette(paletteId, { name });
      },

      addSwatches(paletteId, colors) {
        if (colors.length === 0) return;
        const swatches = [...getPalette(paletteId).swatches, ...colors.map(createSwatch)];
        editPalette(paletteId, { swatches });
      },

      updateSwatch(paletteId, swatchId, { hex, label }) {
        const { swatches } = getPalette(paletteId);
        const previous = swatches.find((swatch) => swatch.id === swatchId);
        const next = { ...previous, hex, label: normalizeLabel(label) };
        if (next.hex === previous.hex && next.label === previous.label) return;
        editPalette(paletteId, {
          swatches: swatches.map((swatch) => (swatch === previous ? next : swatch))
        });
      },

      /** Moves `swatch` to `index`, or inserts it there if the palette does not contain it. */
      positionSwatch(paletteId, swatch, index) {
        const currentSwatches = getPalette(paletteId).swatches;
        if (currentSwatches[index]?.id === swatch.id) return;
        const swatches = currentSwatches.filter(({ id }) => id !== swatch.id);
        swatches.splice(index, 0, swatch);
        editPalette(paletteId, { swatches });
      },

      removeSwatch(paletteId, swatchId) {
        const swatches = getPalette(paletteId).swatches.filter(({ id }) => id !== swatchId);
        editPalette(paletteId, { swatches });
      },

      unlinkPhotos(photoIds) {
        const syncState = getSyncStateAfterEdit();
        const changes = { referencePhotoId: null, hasReferencePhoto: false, syncState };
        get().putPalettes(
          selectLinkingPalettes(get(), photoIds).map((palette) => revisePalette(palette, changes))
        );
      },

      deletePalette(paletteId) {
        editPalette(paletteId, { deletedAt: new Date().toISOString() });
      },

      /** An expired tombstone loses its content, and its row too once the cloud has it. */
      purgeTombstones() {
        const records = { ...get().records };
        for (const tombstone of Object.values(records).filter(isTombstoneExpired)) {
          if (tombstone.syncState === 'synced') {
            delete records[tombstone.id];
          } else if (tombstone.swatches.length > 0) {
            records[tombstone.id] = purgeTombstoneContent(tombstone);
          }
        }
        set({ records });
      }
    };
  });
}
