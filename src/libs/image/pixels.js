/** Returns "#RRGGBB" for a pixel, or null if it is fully transparent or outside `image`. */
export function getPixelHex({ width, height, data }, x, y) {
  if (x < 0 || y < 0 || x >= width || y >= height) return null;
  const offset = (y * width + x) * 4;
  if (data[offset + 3] === 0) return null;
  // Runs 81 times for each loupe move, so it avoids tinycolor's parsing.
  const rgb = (data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2];
  return `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`;
}

/** Returns the pixels of `rect` as rows of `getPixelHex` values. */
export function getPixelRows(image, rect) {
  return Array.from({ length: rect.height }, (_, row) =>
    Array.from({ length: rect.width }, (_, column) =>
      getPixelHex(image, rect.x + column, rect.y + row)
    )
  );
}
