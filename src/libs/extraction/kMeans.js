import { getDeltaE, getSquaredDeltaE } from '../color/lab';

// Iteration stops once no centroid moves further than this.
const CONVERGENCE_DELTA_E = 0.25;

// The distance is written out because a call for each bin and centroid dominates on Hermes.
function findNearestIndex(color, centroids) {
  const { l, a, b } = color;
  const centroidCount = centroids.length;
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < centroidCount; index++) {
    const centroid = centroids[index];
    const deltaL = l - centroid.l;
    const deltaA = a - centroid.a;
    const deltaB = b - centroid.b;
    const distance = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
    if (distance < nearestDistance) {
      nearestDistance = distance;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}

/** Returns the squared ΔE from `color` to the nearest of `centroids`. */
export function getSquaredError(color, centroids) {
  return getSquaredDeltaE(color, centroids[findNearestIndex(color, centroids)]);
}

function sumBinsByCentroid(bins, centroids) {
  const sumsByCentroid = centroids.map(() => ({ l: 0, a: 0, b: 0, weight: 0 }));
  for (let index = 0; index < bins.length; index++) {
    const bin = bins[index];
    const weight = bin.weight;
    const sums = sumsByCentroid[findNearestIndex(bin, centroids)];
    sums.l += bin.l * weight;
    sums.a += bin.a * weight;
    sums.b += bin.b * weight;
    sums.weight += weight;
  }
  return sumsByCentroid;
}

// An empty cluster keeps its centroid.
function updateClusters(bins, centroids) {
  return sumBinsByCentroid(bins, centroids).map(({ l, a, b, weight }, index) =>
    weight > 0
      ? { l: l / weight, a: a / weight, b: b / weight, weight }
      : { l: centroids[index].l, a: centroids[index].a, b: centroids[index].b, weight }
  );
}

function hasConverged(previousClusters, clusters) {
  return clusters.every(
    (cluster, index) => getDeltaE(cluster, previousClusters[index]) < CONVERGENCE_DELTA_E
  );
}

/** Runs weighted k-means on `bins` and returns one cluster for each of `seeds`, in their order. */
export function runKMeans(bins, seeds, maxIterations) {
  let clusters = seeds;
  for (let iteration = 0; iteration < maxIterations; iteration++) {
    const previousClusters = clusters;
    clusters = updateClusters(bins, previousClusters);
    if (hasConverged(previousClusters, clusters)) break;
  }
  return clusters;
}
