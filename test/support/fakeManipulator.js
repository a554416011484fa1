import { encode } from 'fast-png';
import { createImage } from './images';

/**
 * expo-image-manipulator over bitmaps, `{ width, height, getPixel(x, y) }`, which are evaluated
 * lazily so that a 48-megapixel one costs nothing. Like the library, it leaves each saved file in
 * the cache of `fileSystem`. `unreleasedRefs` holds every picture, context and image in use.
 */
export function createFakeManipulator(fileSystem) {
  const unreleasedRefs = new Set();
  // Keyed by a file's Buffer, so that a copy of the file decodes too.
  const bitmapsByContent = new WeakMap();
  const pngsByBitmapKey = new Map();
  let fileCount = 0;

  function trackRef(ref) {
    unreleasedRefs.add(ref);
    ref.release = () => {
      if (!unreleasedRefs.delete(ref)) throw new Error('The reference was released twice');
    };
    return ref;
  }

  function writeImageFile(directoryName, extension, bitmap) {
    fileCount += 1;
    const filePath = `${fileSystem.CachesDirectoryPath}/${directoryName}/${fileCount}.${extension}`;
    const content = Buffer.from(`bitmap ${fileCount}`);
    bitmapsByContent.set(content, bitmap);
    fileSystem.contents.set(filePath, content);
    return `file://${encodeURI(filePath)}`;
  }

  // A bitmap with a `key` is encoded once, which keeps a run of thousands of frames quick.
  function encodePngBase64({ width, height, getPixel, key }) {
    if (pngsByBitmapKey.has(key)) return pngsByBitmapKey.get(key);
    const base64 = Buffer.from(encode(createImage(width, height, getPixel))).toString('base64');
    if (key) pngsByBitmapKey.set(key, base64);
    return base64;
  }

  function createImageRef(bitmap) {
    const { width, height } = bitmap;
    const saveAsync = async ({ format, base64 }) => ({
      uri: writeImageFile('ImageManipulator', format, bitmap),
      base64: base64 ? encodePngBase64(bitmap) : undefined
    });
    return trackRef({ width, height, bitmap, saveAsync });
  }

  function loadBitmap(source) {
    if (typeof source === 'string') {
      return bitmapsByContent.get(
        fileSystem.contents.get(decodeURI(source.replace('file://', '')))
      );
    }
    if (!unreleasedRefs.has(source)) throw new Error('The source was already released');
    return source.bitmap;
  }

  function manipulate(source) {
    let bitmap = loadBitmap(source);

    function transformBitmap({ width, height }, mapCoordinates, operationKey) {
      const { getPixel, key } = bitmap;
      const getMappedPixel = (x, y) => getPixel(...mapCoordinates(x, y));
      bitmap = { width, height, getPixel: getMappedPixel, key: key && `${key} ${operationKey}` };
    }

    return trackRef({
      crop(rect) {
        if (
          rect.originX + rect.width > bitmap.width ||
          rect.originY + rect.height > bitmap.height
        ) {
          throw new Error(`Crop ${JSON.stringify(rect)} is outside the image`);
        }
        transformBitmap(rect, (x, y) => [x + rect.originX, y + rect.originY], Object.values(rect));
      },

      resize(size) {
        const [scaleX, scaleY] = [bitmap.width / size.width, bitmap.height / size.height];
        const mapCoordinates = (x, y) => [
          Math.floor((x + 0.5) * scaleX),
          Math.floor((y + 0.5) * scaleY)
        ];
        transformBitmap(size, mapCoordinates, Object.values(size));
      },

      async renderAsync() {
        if (!bitmap) throw new Error(`Cannot decode ${source}`);
        return createImageRef(bitmap);
      }
    });
  }

  return {
    manipulate,
    unreleasedRefs,
    createImageRef,
    /** Returns the URI of a file in the picker's cache; without `bitmap` it cannot be decoded. */
    writePickedFile: (bitmap) => writeImageFile('ImagePicker', 'heic', bitmap)
  };
}
