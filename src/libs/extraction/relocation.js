import { getSquaredDeltaE } from '../color/lab';
import { findLowestCostPair, getMergeCost, mergePair } from './clusters';
import { findWorstFittedBin, getSquaredErrors } from './fit';
import { getSquaredError, runKMeans } from './kMeans';

// A relocation must remove this much more squared error than it adds, so that noise cannot undo it.
const RELOCATION_GAIN_RATIO = 1.5;
// In mean squared ΔE. Sensor noise on a plain wall stays below it.
const MIN_RELOCATION_GAIN = 0.5;
// An empty cluster further than this from every bin shows a colour that has left the scene.
const STALE_DELTA_E = 3;

// The mean squared error that a new centroid at `target` removes.
function getInsertionGain(bins, squaredErrors, target) {
  let gain = 0;
  for (let index = 0; index < bins.length; index++) {
    const reduction = squaredErrors[index] - getSquaredDeltaE(bins[index], target);
    if (reduction > 0) gain += bins[index].weight * reduction;
  }
  return gain;
}

function isStale(cluster, bins) {
  return cluster.weight === 0 && getSquaredError(cluster, bins) > STALE_DELTA_E ** 2;
}

// Returns the clusters that remain after freeing one centroid, or null if none is worth `gain`.
function removeRedundantCluster(bins, clusters, gain) {
  const staleCluster = clusters.find((cluster) => isStale(cluster, bins));
  if (staleCluster) return clusters.filter((cluster) => cluster !== staleCluster);

  const pair = findLowestCostPair(clusters, getMergeCost);
  const requiredGain = Math.max(MIN_RELOCATION_GAIN, pair.cost * RELOCATION_GAIN_RATIO);
  return gain > requiredGain ? mergePair(clusters, pair) : null;
}

/**
 * Moves one empty or nearly redundant centroid to the worst-fitted bin and reruns k-means.
 * Returns `clusters` when no centroid is worth moving.
 */
export function relocateCentroid(bins, clusters, maxIterations) {
  const squaredErrors = getSquaredErrors(bins, clusters);
  const target = findWorstFittedBin(bins, squaredErrors);
  const gain = getInsertionGain(bins, squaredErrors, target);
  const keptClusters = removeRedundantCluster(bins, clusters, gain);
  return keptClusters ? runKMeans(bins, [...keptClusters, target], maxIterations) : clusters;
}
