import { createStore } from 'zustand/vanilla';
import { PHOTO_EXTRACT_SIZE } from '../constants/limits';
import { extractPhotoPalette } from '../libs/extraction/photoPalette';
import { limitSize } from '../libs/image/geometry';
import { isImageTruncated } from '../libs/image/truncation';

const PREVIEW_SIZE = 2048;

function releasePhoto({ image, preview }) {
  if (preview !== image) preview.release();
  image.release();
}

/**
 * Owns the photo that is open in Photo Sampler: `{ image, preview, size }`, the full-size image
 * and a copy for display. Loads run one after another, so at most one full-size image exists.
 */
export function createSamplerPhotoStore({ files, pixelReader }) {
  let currentRequest = null;
  let lastLoad = Promise.resolve();

  async function loadPhoto(uri) {
    if (await isImageTruncated(await files.openFile(uri))) {
      throw new Error(`The image at ${uri} is truncated`);
    }
    const image = await pixelReader.renderImage(uri);
    const size = { width: image.width, height: image.height };
    if (Math.max(size.width, size.height) <= PREVIEW_SIZE) return { image, preview: image, size };
    try {
      const preview = await pixelReader.renderImage(image, { size: limitSize(size, PREVIEW_SIZE) });
      return { image, preview, size };
    } catch (error) {
      image.release();
      throw error;
    }
  }

  return createStore((set, get) => ({
    photo: null,

    /** Rejects if the file cannot be decoded. */
    openPhoto(uri) {
      get().closePhoto();
      const request = { uri };
      currentRequest = request;
      const load = lastLoad.then(async () => {
        if (request !== currentRequest) return;
        const photo = await loadPhoto(uri);
        if (request === currentRequest) set({ photo });
        else releasePhoto(photo);
      });
      lastLoad = Promise.allSettled([load]);
      return load;
    },

    closePhoto() {
      const { photo } = get();
      currentRequest = null;
      set({ photo: null });
      if (photo) releasePhoto(photo);
    },

    /** Resolves to up to `colorCount` HEX values. */
    async extractColors(colorCount) {
      const { preview, size } = get().photo;
      const options = { size: limitSize(size, PHOTO_EXTRACT_SIZE) };
      return extractPhotoPalette(await pixelReader.readPixels(preview, options), colorCount);
    }
  }));
}
