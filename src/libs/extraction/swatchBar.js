// A slot is one swatch of the bar: `{ cluster, displayedLab, hex }`. `cluster` follows the scene
// on every frame; `displayedLab` and `hex` are what the user sees.
import { getDeltaE } from '../color/lab';
import { formatClusterHex } from './clusters';
import { getMeanSquaredError } from './fit';
import { getWeightedDeltaE } from './tracking';

const SWATCH_CHANGE_DELTA_E = 3;
const REORDER_WEIGHT_LEAD = 0.03;
const OUTDATED_DELTA_E = 5;
const OUTDATED_ERROR_RATIO = 1.25;

export function createSlot(cluster) {
  return { cluster, displayedLab: cluster, hex: formatClusterHex(cluster) };
}

/**
 * Returns whether the bar is too far from `sceneClusters`, the current frame's unsmoothed clusters
 * in the order of `slots`, to wait for its next update. The bar must also fit `bins` worse than they
 * do, because k-means can move between equally good solutions while the scene is steady.
 */
export function isBarOutdated(slots, sceneClusters, bins) {
  const displayedLabs = slots.map((slot) => slot.displayedLab);
  return (
    getWeightedDeltaE(displayedLabs, sceneClusters) > OUTDATED_DELTA_E &&
    getMeanSquaredError(bins, displayedLabs) >
      getMeanSquaredError(bins, sceneClusters) * OUTDATED_ERROR_RATIO
  );
}

function isVisibleChange(displayedLab, lab) {
  return getDeltaE(displayedLab, lab) > SWATCH_CHANGE_DELTA_E;
}

function refreshSlot(slot) {
  return isVisibleChange(slot.displayedLab, slot.cluster) ? createSlot(slot.cluster) : slot;
}

function orderSlots(slots) {
  if (slots.length === 0) return [];
  const largest = slots.reduce((leader, slot) =>
    slot.cluster.weight > leader.cluster.weight ? slot : leader
  );
  const hasLead = largest.cluster.weight - slots[0].cluster.weight > REORDER_WEIGHT_LEAD;
  const first = hasLead ? largest : slots[0];
  return [first, ...orderSlots(slots.filter((slot) => slot !== first))];
}

/** Applies the colour and order changes that exceed their thresholds. */
export function updateBar(slots) {
  const nextSlots = orderSlots(slots.map(refreshSlot));
  // On a plain wall, near-identical clusters trade pixels and would swap on every update.
  const hasVisibleChange = nextSlots.some((slot, index) =>
    isVisibleChange(slots[index].displayedLab, slot.displayedLab)
  );
  return hasVisibleChange ? nextSlots : slots;
}
