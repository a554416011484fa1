import { toByteArray } from 'base64-js';
import { decodePng } from '../libs/image/decodePng';
import { getResizeSteps } from '../libs/image/geometry';

const JPEG_QUALITY = 0.95;

/**
 * Reads and scales images with `manipulator`, expo-image-manipulator's `ImageManipulator`.
 * A `source` is a native image reference, or for `renderImage` without options a file URI.
 * Options are `{ crop?: { x, y, width, height }, size?: { width, height } }`, applied in order.
 *
 * - `renderImage(source, options)` resolves to an upright image reference; the caller releases it.
 * - `readPixels(source, options)` resolves to `{ width, height, data }` in sRGB RGBA.
 * - `writeJpeg(source, options)` resolves to the URI of a temporary file; the caller deletes it.
 */
export function createPixelReader(manipulator, files) {
  async function renderImage(source, { crop, size } = {}) {
    const context = manipulator.manipulate(source);
    try {
      if (crop) {
        context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
      }
      // Android resizes with one bilinear pass, which aliases beyond a factor of 2.
      if (size) getResizeSteps(crop ?? source, size).forEach((step) => context.resize(step));
      return await context.renderAsync();
    } finally {
      context.release();
    }
  }

  async function saveImage(source, options, saveOptions) {
    const image = await renderImage(source, options);
    try {
      return await image.saveAsync(saveOptions);
    } finally {
      image.release();
    }
  }

  async function readPixels(source, options) {
    const { uri, base64 } = await saveImage(source, options, { format: 'png', base64: true });
    // The manipulator always writes a file too. Deleting it does not delay the result.
    files.deleteTemporaryFile(uri);
    return decodePng(toByteArray(base64));
  }

  async function writeJpeg(source, options) {
    const { uri } = await saveImage(source, options, { format: 'jpeg', compress: JPEG_QUALITY });
    return uri;
  }

  return { renderImage, readPixels, writeJpeg };
}
