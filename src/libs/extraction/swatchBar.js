// A slot is one swatch of the bar: `{ cluster, displayedLab, hex }`. `cluster` follows the scene
// on every frame; `displayedLab` and `hex` are what the user sees.
import { getDeltaE } from '../color/lab';
import { formatClusterHex } from './clusters';
import { getWeightedDeltaE } from './tracking';

const SWATCH_CHANGE_DELTA_E = 3;
const REORDER_WEIGHT_LEAD = 0.03;
const MIN_UPDATE_INTERVAL_MS = 1000;
const IMMEDIATE_UPDATE_DELTA_E = 5;

export function createSlot(cluster) {
  return { cluster, displayedLab: cluster, hex: formatClusterHex(cluster) };
}

/** `sceneClusters` are the current frame's unsmoothed clusters, in the order of `slots`. */
export function canUpdateBar(slots, sceneClusters, msSinceUpdate) {
  if (msSinceUpdate >= MIN_UPDATE_INTERVAL_MS) return true;
  const displayedLabs = slots.map((slot) => slot.displayedLab);
  return getWeightedDeltaE(displayedLabs, sceneClusters) > IMMEDIATE_UPDATE_DELTA_E;
}

function refreshSlot(slot) {
  const hasDrifted = getDeltaE(slot.displayedLab, slot.cluster) > SWATCH_CHANGE_DELTA_E;
  return hasDrifted ? createSlot(slot.cluster) : slot;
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
  return orderSlots(slots.map(refreshSlot));
}
