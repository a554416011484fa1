import { convertHexToLab, convertRgbToLab, getDeltaE } from '../color/lab';
import { matchColors } from '../color/matchColors';
import { clampNumber } from '../math/clampNumber';
import { pinPoint } from './pinPoint';

// A marker is `{ id, hex, x, y }`, with its position in fractions of the frame.

const CELL_SIZE = 2;
const MATCH_DELTA_E = 10;
// In pixels. Camera shake moves a colour this far, which is still under the marker's ring.
const SHAKE_OFFSETS = [0, -1, 1].flatMap((y) => [0, -1, 1].map((x) => [x, y]));
const MIN_IMPROVEMENT_DELTA_E = 6;
// Costs are in ΔE: a marker accepts a worse match by this much to avoid each condition.
const COVERED_COST = 14;
const OVERLAP_COST = 12;
// Weight of a cell's difference from its neighbours. Camera shake changes a uniform area least.
const CONTRAST_WEIGHT = 0.4;

/** Returns the mean colour of the 2 × 2 pixels whose top-left pixel is (`x`, `y`). */
function getCellLab({ width, data }, x, y) {
  const top = (y * width + x) * 4;
  const bottom = top + width * 4;
  const getMean = (channel) =>
    (data[top + channel] +
      data[top + 4 + channel] +
      data[bottom + channel] +
      data[bottom + 4 + channel] +
      2) >>
    2;
  return convertRgbToLab(getMean(0), getMean(1), getMean(2));
}

/** Returns the smallest ΔE from `lab` under `marker`, or the first one that is a match. */
function getDeltaEUnderMarker(image, marker, lab) {
  const getOrigin = (fraction, length, offset) =>
    clampNumber(Math.round(fraction * length - CELL_SIZE / 2) + offset, 0, length - CELL_SIZE);
  let deltaE = Infinity;
  for (const [offsetX, offsetY] of SHAKE_OFFSETS) {
    const x = getOrigin(marker.x, image.width, offsetX);
    const y = getOrigin(marker.y, image.height, offsetY);
    deltaE = Math.min(deltaE, getDeltaE(getCellLab(image, x, y), lab));
    if (deltaE <= MATCH_DELTA_E) break;
  }
  return deltaE;
}

/** Returns the candidate positions, each with its colour and the cost that all swatches share. */
function createCells(image, clearArea) {
  const columnCount = image.width / CELL_SIZE;
  const rowCount = image.height / CELL_SIZE;
  const cells = [];
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      const lab = getCellLab(image, column * CELL_SIZE, row * CELL_SIZE);
      const cell = { x: (column + 0.5) / columnCount, y: (row + 0.5) / rowCount, lab, cost: 0 };
      cell.shownPoint = pinPoint(cell, clearArea);
      if (cell.shownPoint.isPinned) cell.cost = COVERED_COST;
      // The distance from the centre only breaks ties, as on a plain wall.
      cell.cost += Math.abs(cell.x - 0.5) + Math.abs(cell.y - 0.4);
      if (column > 0) addContrastCost(cell, cells[cells.length - 1]);
      if (row > 0) addContrastCost(cell, cells[cells.length - columnCount]);
      cells.push(cell);
    }
  }
  return cells;
}

function addContrastCost(cell, neighbor) {
  const cost = (CONTRAST_WEIGHT * getDeltaE(cell.lab, neighbor.lab)) / 4;
  cell.cost += cost;
  neighbor.cost += cost;
}

function overlapsAny(position, points, spacing) {
  return points.some(
    ({ x, y }) => Math.hypot((x - position.x) / spacing.x, (y - position.y) / spacing.y) < 1
  );
}

function findBestCell(cells, lab, otherPoints, spacing) {
  let bestCell = null;
  let bestCost = Infinity;
  for (const cell of cells) {
    if (cell.cost >= bestCost) continue;
    let cost = cell.cost + getDeltaE(cell.lab, lab);
    if (cost < bestCost && overlapsAny(cell.shownPoint, otherPoints, spacing)) cost += OVERLAP_COST;
    if (cost < bestCost) {
      bestCell = cell;
      bestCost = cost;
    }
  }
  return bestCell;
}

/** Returns, for each swatch, the previous marker of the nearest colour, used once; or undefined. */
function matchMarkers(previousMarkers, labs) {
  const candidates = previousMarkers.map((marker) => ({ ...convertHexToLab(marker.hex), marker }));
  return matchColors(labs, candidates).map((match) => match?.marker);
}

function getUnusedId(markers) {
  let id = 0;
  while (markers.some((marker) => marker?.id === id)) id += 1;
  return id;
}

/**
 * Returns one marker for each of `swatches`, or `previousMarkers` itself if none changed.
 * `layout` is `{ clearArea, spacing }` in fractions of the frame: the rectangle that no control
 * covers, and the distance on each axis at which two markers stop overlapping.
 */
export function updateMarkers(previousMarkers, image, swatches, { clearArea, spacing }) {
  const labs = swatches.map(convertHexToLab);
  const isSamePalette =
    swatches.length === previousMarkers.length &&
    swatches.every((hex, index) => previousMarkers[index].hex === hex);
  const markers = isSamePalette ? [...previousMarkers] : matchMarkers(previousMarkers, labs);
  let cells = null;

  swatches.forEach((hex, index) => {
    const marker = markers[index];
    const deltaE = marker ? getDeltaEUnderMarker(image, marker, labs[index]) : Infinity;
    let position = marker;
    if (deltaE > MATCH_DELTA_E) {
      cells ??= createCells(image, clearArea);
      const otherPoints = markers
        .filter((other) => other && other !== marker)
        .map((other) => pinPoint(other, clearArea));
      const cell = findBestCell(cells, labs[index], otherPoints, spacing);
      if (deltaE - getDeltaE(cell.lab, labs[index]) > MIN_IMPROVEMENT_DELTA_E) position = cell;
    }
    if (position !== marker || marker.hex !== hex) {
      markers[index] = {
        id: marker?.id ?? getUnusedId(markers),
        hex,
        x: position.x,
        y: position.y
      };
    }
  });

  const isUnchanged =
    isSamePalette && markers.every((marker, index) => marker === previousMarkers[index]);
  return isUnchanged ? previousMarkers : markers;
}
