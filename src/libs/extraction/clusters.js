// A cluster, like a histogram bin, is `{ l, a, b, weight }`: a colour and a fraction of the pixels.
import { formatHex } from '../color/hex';
import { convertLabToRgb, getSquaredDeltaE } from '../color/lab';

export function formatClusterHex(cluster) {
  return formatHex(convertLabToRgb(cluster));
}

export function sortByWeight(clusters) {
  return [...clusters].sort((first, second) => second.weight - first.weight);
}

/** Returns the cluster that lies `fraction` of the way from `start` to `end`. */
export function interpolateClusters(start, end, fraction) {
  return {
    l: start.l + (end.l - start.l) * fraction,
    a: start.a + (end.a - start.a) * fraction,
    b: start.b + (end.b - start.b) * fraction,
    weight: start.weight + (end.weight - start.weight) * fraction
  };
}

/** Returns `{ firstIndex, secondIndex, cost }` for the pair with the lowest `getCost`. */
export function findLowestCostPair(clusters, getCost) {
  let pair = { firstIndex: -1, secondIndex: -1, cost: Infinity };
  for (let firstIndex = 0; firstIndex < clusters.length; firstIndex++) {
    for (let secondIndex = firstIndex + 1; secondIndex < clusters.length; secondIndex++) {
      const cost = getCost(clusters[firstIndex], clusters[secondIndex]);
      if (cost < pair.cost) pair = { firstIndex, secondIndex, cost };
    }
  }
  return pair;
}

/** Returns the mean squared error that merging two clusters adds (Ward's criterion). */
export function getMergeCost(first, second) {
  if (first.weight === 0 || second.weight === 0) return 0;
  const pairWeight = (first.weight * second.weight) / (first.weight + second.weight);
  return pairWeight * getSquaredDeltaE(first, second);
}

/** Returns `clusters` with the two clusters of `pair` replaced by their weighted mean. */
export function mergePair(clusters, { firstIndex, secondIndex }) {
  const first = clusters[firstIndex];
  const second = clusters[secondIndex];
  const weight = first.weight + second.weight;
  const centroid = interpolateClusters(first, second, weight > 0 ? second.weight / weight : 0);
  const others = clusters.filter((_, index) => index !== firstIndex && index !== secondIndex);
  return [...others, { ...centroid, weight }];
}
