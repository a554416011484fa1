import { clampNumber } from '../math/clampNumber';

/**
 * Returns the nearest point to `point` inside `bounds`. `isPinned` is true when that differs: the
 * marker's colour exists only under a control, where the marker could be neither seen nor dragged.
 */
export function pinPoint(point, bounds) {
  const x = clampNumber(point.x, bounds.left, bounds.right);
  const y = clampNumber(point.y, bounds.top, bounds.bottom);
  return { x, y, isPinned: x !== point.x || y !== point.y };
}
