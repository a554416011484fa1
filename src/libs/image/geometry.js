import { clampNumber } from '../math/clampNumber';

/** Scales `size` down so that its longer side is at most `maxSide`. */
export function limitSize({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale))
  };
}

/** Returns the largest centred integer rectangle of `aspectRatio` (width / height) in `size`. */
export function getCenterCrop(size, aspectRatio) {
  const width = clampNumber(Math.round(size.height * aspectRatio), 1, size.width);
  const height = clampNumber(Math.round(size.width / aspectRatio), 1, size.height);
  return {
    x: Math.floor((size.width - width) / 2),
    y: Math.floor((size.height - height) / 2),
    width,
    height
  };
}

/** Returns the sizes from `size` (excluded) to `targetSize`, each at least half the previous one. */
export function getResizeSteps(size, targetSize) {
  const steps = [];
  let { width, height } = size;
  while (width !== targetSize.width || height !== targetSize.height) {
    width = Math.max(targetSize.width, Math.ceil(width / 2));
    height = Math.max(targetSize.height, Math.ceil(height / 2));
    steps.push({ width, height });
  }
  return steps;
}
