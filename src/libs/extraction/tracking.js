import { getDeltaE } from '../color/lab';
import { interpolateClusters } from './clusters';

const SMOOTHING_RETENTION = 0.8;
const SMOOTHING_INTERVAL_MS = 100;
// A centroid that moves this far in a frame follows another object, and the colours between the
// two are not in the scene.
const UNSMOOTHED_SHIFT_DELTA_E = 20;

/** Returns the mean ΔE between `colors` and `clusters`, paired by index and weighted by cluster. */
export function getWeightedDeltaE(colors, clusters) {
  return clusters.reduce(
    (total, cluster, index) => total + cluster.weight * getDeltaE(colors[index], cluster),
    0
  );
}

/** Smooths centroid and weight: 0.8 × previous + 0.2 × new for each 100 ms of `elapsedMs`. */
export function smoothCluster(previousCluster, cluster, elapsedMs) {
  if (getDeltaE(previousCluster, cluster) > UNSMOOTHED_SHIFT_DELTA_E) return cluster;
  const retention = SMOOTHING_RETENTION ** (elapsedMs / SMOOTHING_INTERVAL_MS);
  return interpolateClusters(previousCluster, cluster, 1 - retention);
}
