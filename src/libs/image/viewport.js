import { clampNumber } from '../math/clampNumber';

// A viewport `{ scale, x, y }` draws the image pixel (column, row) at the view point
// (x + column * scale, y + row * scale). These functions also run in gesture worklets.

const MAX_POINTS_PER_PIXEL = 40;

/** Returns the viewport that shows the whole image, centred. */
export function getFitViewport(imageSize, viewSize) {
  'worklet';
  const scale = Math.min(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  return {
    scale,
    x: (viewSize.width - imageSize.width * scale) / 2,
    y: (viewSize.height - imageSize.height * scale) / 2
  };
}

function clampOffset(offset, imageLength, viewLength) {
  'worklet';
  const freeLength = viewLength - imageLength;
  return freeLength >= 0 ? freeLength / 2 : clampNumber(offset, freeLength, 0);
}

/** Moves the image by `delta` without uncovering the view. */
export function panViewport({ scale, x, y }, delta, imageSize, viewSize) {
  'worklet';
  return {
    scale,
    x: clampOffset(x + delta.x, imageSize.width * scale, viewSize.width),
    y: clampOffset(y + delta.y, imageSize.height * scale, viewSize.height)
  };
}

/** Scales by `factor`, keeping the pixel under `focalPoint` in position where the bounds allow. */
export function zoomViewport(viewport, factor, focalPoint, imageSize, viewSize) {
  'worklet';
  const minScale = getFitViewport(imageSize, viewSize).scale;
  const maxScale = Math.max(minScale, MAX_POINTS_PER_PIXEL);
  const scale = clampNumber(viewport.scale * factor, minScale, maxScale);
  const shiftRatio = 1 - scale / viewport.scale;
  const delta = {
    x: (focalPoint.x - viewport.x) * shiftRatio,
    y: (focalPoint.y - viewport.y) * shiftRatio
  };
  return panViewport({ ...viewport, scale }, delta, imageSize, viewSize);
}

/** Returns the image pixel under the view `point`, or the nearest one if it is outside. */
export function mapPointToPixel(point, { scale, x, y }, imageSize) {
  'worklet';
  return {
    x: clampNumber(Math.floor((point.x - x) / scale), 0, imageSize.width - 1),
    y: clampNumber(Math.floor((point.y - y) / scale), 0, imageSize.height - 1)
  };
}

/** Returns the integer rectangle of image pixels that the view shows. */
export function getVisibleRect(viewport, imageSize, viewSize) {
  const first = mapPointToPixel({ x: 0, y: 0 }, viewport, imageSize);
  const last = mapPointToPixel({ x: viewSize.width, y: viewSize.height }, viewport, imageSize);
  return { ...first, width: last.x - first.x + 1, height: last.y - first.y + 1 };
}
