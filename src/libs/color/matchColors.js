import { getSquaredDeltaE } from './lab';

/**
 * Returns, for each Lab colour in `targets`, one of `candidates`, or null if none is left. Each
 * candidate is used once, and the nearest pairs are made first.
 */
export function matchColors(targets, candidates) {
  const pairs = targets.flatMap((target, targetIndex) =>
    candidates.map((candidate) => ({
      targetIndex,
      candidate,
      distance: getSquaredDeltaE(target, candidate)
    }))
  );
  const matches = targets.map(() => null);
  pairs
    .sort((first, second) => first.distance - second.distance)
    .forEach(({ targetIndex, candidate }) => {
      if (matches[targetIndex] === null && !matches.includes(candidate))
        matches[targetIndex] = candidate;
    });
  return matches;
}
