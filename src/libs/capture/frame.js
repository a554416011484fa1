import { LIVE_FRAME_SIZE } from '../../constants/limits';
import { getCenterCrop } from '../image/geometry';
import { getFitViewport } from '../image/viewport';

/**
 * Downscales the part of `picture` that a preview of `viewSize` shows, and takes ownership of
 * `picture`. The frame is reference-counted: the last `release` releases the picture.
 */
export async function createFrame(picture, viewSize, pixelReader) {
  const size = { width: picture.width, height: picture.height };
  // The preview stays portrait, but pictures follow the phone's physical orientation.
  const isLandscape = size.width > size.height;
  const viewAspectRatio = viewSize.width / viewSize.height;
  const crop = getCenterCrop(size, isLandscape ? 1 / viewAspectRatio : viewAspectRatio);

  let image;
  try {
    const frameSize = { width: LIVE_FRAME_SIZE, height: LIVE_FRAME_SIZE };
    image = await pixelReader.readPixels(picture, { crop, size: frameSize });
  } catch (error) {
    picture.release();
    throw error;
  }

  let referenceCount = 1;
  return {
    picture,
    size,
    crop,
    image,
    isLandscape,
    retain() {
      referenceCount += 1;
    },
    release() {
      referenceCount -= 1;
      if (referenceCount === 0) picture.release();
    }
  };
}

/** Returns the viewport of a frozen frame: whole if it is landscape, else as the preview showed it. */
export function getFrameViewport({ size, crop, isLandscape }, viewSize) {
  if (isLandscape) return getFitViewport(size, viewSize);
  const scale = viewSize.width / crop.width;
  return { scale, x: -crop.x * scale, y: -crop.y * scale };
}

/** Converts a marker position, in fractions of the frame's crop, to a view point. */
export function mapMarkerToPoint(marker, crop, viewport) {
  return {
    x: viewport.x + (crop.x + marker.x * crop.width) * viewport.scale,
    y: viewport.y + (crop.y + marker.y * crop.height) * viewport.scale
  };
}

/** Converts a picture pixel to a marker position, in fractions of the frame's crop. */
export function mapPixelToMarker(pixel, crop) {
  return { x: (pixel.x + 0.5 - crop.x) / crop.width, y: (pixel.y + 0.5 - crop.y) / crop.height };
}
