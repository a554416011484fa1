import { getPixelRows } from './pixels';

export const NEIGHBORHOOD_RADIUS = 4;
export const NEIGHBORHOOD_SIZE = 2 * NEIGHBORHOOD_RADIUS + 1;

const TILE_SIZE = 56;
const MAX_TILE_COUNT = 256;

// Tiles overlap by the radius, so that one tile holds the whole neighbourhood of its pixels.
function getTileRange(coordinate, imageLength) {
  const tileStart = Math.floor(coordinate / TILE_SIZE) * TILE_SIZE;
  const start = Math.max(0, tileStart - NEIGHBORHOOD_RADIUS);
  const end = Math.min(imageLength, tileStart + TILE_SIZE + NEIGHBORHOOD_RADIUS);
  return [start, end - start];
}

/**
 * Reads full-resolution pixels of an image of `imageSize` through cached tiles.
 * `readTile(rect)` resolves to the image of that rectangle.
 */
export function createTileCache(imageSize, readTile) {
  const tilePromises = new Map();

  function getTile(rect) {
    const key = `${rect.x},${rect.y}`;
    if (!tilePromises.has(key)) {
      if (tilePromises.size === MAX_TILE_COUNT)
        tilePromises.delete(tilePromises.keys().next().value);
      const tilePromise = readTile(rect);
      tilePromises.set(key, tilePromise);
      tilePromise.catch(() => tilePromises.delete(key));
    }
    return tilePromises.get(key);
  }

  /** Resolves to `{ hex, rows }`: the colour of `pixel`, and the 9 × 9 pixels around it. */
  async function readNeighborhood(pixel) {
    const [x, width] = getTileRange(pixel.x, imageSize.width);
    const [y, height] = getTileRange(pixel.y, imageSize.height);
    const rows = getPixelRows(await getTile({ x, y, width, height }), {
      x: pixel.x - x - NEIGHBORHOOD_RADIUS,
      y: pixel.y - y - NEIGHBORHOOD_RADIUS,
      width: NEIGHBORHOOD_SIZE,
      height: NEIGHBORHOOD_SIZE
    });
    return { hex: rows[NEIGHBORHOOD_RADIUS][NEIGHBORHOOD_RADIUS], rows };
  }

  return { readNeighborhood };
}
