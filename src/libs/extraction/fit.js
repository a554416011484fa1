// Measures how well centroids fit a histogram. Errors are in squared ΔE, which k-means minimises.
import { getSquaredError } from './kMeans';

export function getSquaredErrors(bins, centroids) {
  return bins.map((bin) => getSquaredError(bin, centroids));
}

export function getMeanSquaredError(bins, centroids) {
  return bins.reduce((total, bin) => total + bin.weight * getSquaredError(bin, centroids), 0);
}

/** Returns the bin with the largest weight × distance². */
export function findWorstFittedBin(bins, squaredErrors) {
  let worstIndex = 0;
  let worstError = 0;
  for (let index = 0; index < bins.length; index++) {
    const error = bins[index].weight * squaredErrors[index];
    if (error > worstError) {
      worstError = error;
      worstIndex = index;
    }
  }
  return bins[worstIndex];
}
