import { MAX_EXTRACT_COUNT, MIN_EXTRACT_COUNT } from '../../constants/limits';

export function assertColorCount(colorCount) {
  const isInRange = colorCount >= MIN_EXTRACT_COUNT && colorCount <= MAX_EXTRACT_COUNT;
  if (!Number.isInteger(colorCount) || !isInRange) {
    throw new RangeError(
      `colorCount must be an integer between ${MIN_EXTRACT_COUNT} and ${MAX_EXTRACT_COUNT}, received ${colorCount}`
    );
  }
}
