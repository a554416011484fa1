import { createStore } from 'zustand/vanilla';

/** The loupe's content over one image. `neighborhood` is null while the loupe is hidden. */
export function createLoupeStore(tileCache) {
  let targetPixel = null;
  let isReading = false;

  return createStore((set) => {
    // One read is in flight; the positions that the finger passed meanwhile are skipped.
    async function followTarget() {
      isReading = true;
      let pixel = null;
      while (targetPixel && targetPixel !== pixel) {
        pixel = targetPixel;
        // A failed read hides the loupe; `readPixel` reports the error on release.
        const neighborhood = await tileCache.readNeighborhood(pixel).catch(() => null);
        if (targetPixel) set({ neighborhood });
      }
      isReading = false;
    }

    return {
      neighborhood: null,

      moveLoupe(pixel) {
        if (pixel.x === targetPixel?.x && pixel.y === targetPixel.y) return;
        targetPixel = pixel;
        if (!isReading) followTarget();
      },

      hideLoupe() {
        targetPixel = null;
        set({ neighborhood: null });
      },

      /** Resolves to the HEX value of `pixel`, whatever the loupe shows; null if transparent. */
      async readPixel(pixel) {
        return (await tileCache.readNeighborhood(pixel)).hex;
      }
    };
  });
}
