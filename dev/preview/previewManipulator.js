import { ImageManipulator } from 'expo-image-manipulator';

// An <img> that was given the URL just before the release may still be fetching it.
const REVOKE_DELAY_MS = 1000;
const PNG_METADATA_LENGTH = 4096;
// A gAMA chunk of 1/2.2, as Latin-1 text.
const NOMINAL_GAMMA_CHUNK = 'gAMA\x00\x00\xB1\x8F';

// A phone keeps a file's samples, and decodePng takes gamma 2.2 as sRGB. A browser would apply that
// gamma while decoding, so its colour conversion is turned off for such a file.
async function loadCanvas(uri) {
  const blob = await (await fetch(uri)).blob();
  const header = String.fromCharCode(
    ...new Uint8Array(await blob.slice(0, PNG_METADATA_LENGTH).arrayBuffer())
  );
  const isNominalSrgb = header.includes(NOMINAL_GAMMA_CHUNK) && !header.includes('iCCP');
  const bitmap = await createImageBitmap(blob, {
    colorSpaceConversion: isNominalSrgb ? 'none' : 'default'
  });
  const { width, height } = bitmap;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').drawImage(bitmap, 0, 0);
  bitmap.close();
  return canvas;
}

function createContext(source) {
  if (typeof source === 'string') return new ImageManipulator.Context(() => loadCanvas(source));
  // The library would decode a rendered image's PNG again for every crop; a phone reuses its pixels.
  if (source.canvas) return new ImageManipulator.Context(() => source.canvas);
  return ImageManipulator.manipulate(source);
}

/** The real manipulator, made to load and release images in a browser as it does on a phone. */
export const previewManipulator = {
  manipulate(source) {
    const context = createContext(source);
    const renderAsync = context.renderAsync.bind(context);
    context.renderAsync = async () => {
      const image = await renderAsync();
      image.release = () => setTimeout(() => URL.revokeObjectURL(image.uri), REVOKE_DELAY_MS);
      return image;
    };
    return context;
  }
};
