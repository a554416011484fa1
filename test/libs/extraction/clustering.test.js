import { buildHistogram } from '../../../src/libs/extraction/histogram';
import { formatClusterHex } from '../../../src/libs/extraction/clusters';
import { getMeanSquaredError } from '../../../src/libs/extraction/fit';
import { runKMeans } from '../../../src/libs/extraction/kMeans';
import { findClusters, findStableClusters } from '../../../src/libs/extraction/seeding';
import { createSlot, isBarOutdated } from '../../../src/libs/extraction/swatchBar';
import { matchColors } from '../../../src/libs/color/matchColors';
import { createStripedImage } from '../../support/images';

function createCluster(l, weight, a = 0) {
  return { l, a, b: 0, weight };
}

test('buildHistogram gives each bin the mean colour and the share of its pixels', () => {
  const bins = buildHistogram(createStripedImage({ '#102030': 3, '#1C2C3C': 1, '#FFFFFF': 4 }));
  expect(bins.map((bin) => [formatClusterHex(bin), bin.weight])).toEqual([
    ['#132333', 0.5],
    ['#FFFFFF', 0.5]
  ]);
});

test('runKMeans moves each seed to the weighted mean of its bins', () => {
  const bins = [createCluster(10, 0.375), createCluster(30, 0.125), createCluster(80, 0.5)];
  expect(runKMeans(bins, [createCluster(0), createCluster(100)], 6)).toEqual([
    createCluster(15, 0.5),
    createCluster(80, 0.5)
  ]);
});

test('findStableClusters leaves a local minimum in which findClusters stops', () => {
  const bins = [createCluster(0, 0.35), createCluster(28, 0.42), createCluster(60, 0.23)];
  expect(getMeanSquaredError(bins, findStableClusters(bins, 2, 40))).toBeLessThan(
    getMeanSquaredError(bins, findClusters(bins, 2, 40))
  );
});

test('matchColors pairs one-to-one when two previous clusters have the same nearest cluster', () => {
  const [near, far] = [createCluster(51, 0.5), createCluster(90, 0.5)];
  const previousClusters = [createCluster(54, 0.5), createCluster(50, 0.5)];
  expect(matchColors(previousClusters, [near, far])).toEqual([far, near]);
});

test('isBarOutdated is false when different clusters fit the scene no better than the bar', () => {
  const bins = [40, 60].flatMap((l) => [createCluster(l, 0.25, -10), createCluster(l, 0.25, 10)]);
  const slots = [createCluster(40, 0.5), createCluster(60, 0.5)].map(createSlot);
  const sceneClusters = [createCluster(50, 0.5, -10), createCluster(50, 0.5, 10)];
  expect(isBarOutdated(slots, sceneClusters, bins)).toBe(false);
});
