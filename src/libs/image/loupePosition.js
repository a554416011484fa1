import { clampNumber } from '../math/clampNumber';

const FINGER_CLEARANCE = 36;

/**
 * Returns the top-left corner of a loupe of `size` inside `bounds`, `{ top, width, height }`.
 * The loupe is above the finger at `point`, or beside it when there is no space above.
 */
export function getLoupePosition(point, size, bounds) {
  'worklet';
  const topAboveFinger = point.y - FINGER_CLEARANCE - size.height;
  const overflow = Math.max(0, bounds.top - topAboveFinger);
  // The sideways shift grows with the overflow, so the loupe moves around the finger continuously.
  const shift = Math.min(overflow * 3, size.width / 2 + FINGER_CLEARANCE);
  const centerX = point.x + (point.x < bounds.width / 2 ? shift : -shift);
  return {
    x: clampNumber(centerX - size.width / 2, 0, bounds.width - size.width),
    y: clampNumber(topAboveFinger, bounds.top, Math.max(bounds.top, bounds.height - size.height))
  };
}
