import { getDeltaE } from '../color/lab';
import { findLowestCostPair, formatClusterHex, mergePair, sortByWeight } from './clusters';
import { assertColorCount } from './colorCount';
import { buildHistogram } from './histogram';
import { findClusters } from './seeding';

const MAX_ITERATIONS = 12;
const MIN_CLUSTER_WEIGHT = 0.02;
const DUPLICATE_DELTA_E = 8;
const HALF_ALPHA = 128;

// Faint pixels, such as edges and shadows, count only in an image that has no others.
function buildVisibleHistogram(image) {
  const bins = buildHistogram(image, HALF_ALPHA);
  return bins.length > 0 ? bins : buildHistogram(image, 1);
}

function mergeNearDuplicates(clusters) {
  const pair = findLowestCostPair(clusters, getDeltaE);
  return pair.cost < DUPLICATE_DELTA_E ? mergeNearDuplicates(mergePair(clusters, pair)) : clusters;
}

/**
 * Returns up to `colorCount` HEX values for `image`, largest cluster first. The array is empty
 * only for a fully transparent image.
 */
export function extractPhotoPalette(image, colorCount) {
  assertColorCount(colorCount);
  const bins = buildVisibleHistogram(image);
  if (bins.length === 0) return [];

  // Merging comes first, so that a colour split over two small clusters is not dropped.
  const clusters = mergeNearDuplicates(findClusters(bins, colorCount, MAX_ITERATIONS));
  return sortByWeight(clusters)
    .filter((cluster) => cluster.weight >= MIN_CLUSTER_WEIGHT)
    .map(formatClusterHex);
}
