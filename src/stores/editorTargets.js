import { MAX_EXTRACT_COUNT, MAX_PALETTE_COLORS, MAX_TRAY_COLORS } from '../constants/limits';
import { selectPalette } from './paletteStore';

// The target of Colour Editor is one of:
//   { type: 'swatch', paletteId, swatchId }   { type: 'newSwatch', paletteId }
//   { type: 'tray', colorId }                 { type: 'live', index }
//   { type: 'newPalette' }

/** Returns the stored swatch that `target` edits, or undefined. */
export function getTargetSwatch({ paletteStore }, target) {
  const palette = selectPalette(paletteStore.getState(), target.paletteId);
  return palette?.swatches.find((swatch) => swatch.id === target.swatchId);
}

/** Returns how many colours fit in `target` besides the edited one. */
export function getAdditionCapacity(stores, target) {
  if (target.type === 'tray') return MAX_TRAY_COLORS - stores.trayStore.getState().colors.length;
  if (target.type === 'live')
    return MAX_EXTRACT_COUNT - stores.liveStore.getState().swatches.length;
  const palette = selectPalette(stores.paletteStore.getState(), target.paletteId);
  const newSwatchCount = getTargetSwatch(stores, target) ? 0 : 1;
  return MAX_PALETTE_COLORS - (palette?.swatches.length ?? 0) - newSwatchCount;
}

function commitToPalette(stores, target, { color, initialColor, addedHexColors }) {
  const { updateSwatch, addSwatches } = stores.paletteStore.getState();
  const addedColors = addedHexColors.map((hex) => ({ hex }));
  const swatch = getTargetSwatch(stores, target);
  if (!swatch) {
    addSwatches(target.paletteId, [color, ...addedColors]);
    return;
  }
  // A field that the user did not edit keeps its stored value, which sync may have changed.
  updateSwatch(target.paletteId, swatch.id, {
    hex: color.hex === initialColor.hex ? swatch.hex : color.hex,
    label: color.label === initialColor.label ? swatch.label : color.label
  });
  addSwatches(target.paletteId, addedColors);
}

/**
 * Applies `edit`, `{ color, initialColor, addedHexColors }`, to `target`. Returns false and changes
 * nothing if the colours need a new palette: `target` asks for one, or sync has deleted or filled
 * its palette.
 */
export function commitEdit(stores, target, edit) {
  const { color, addedHexColors } = edit;
  if (target.type === 'live') {
    stores.liveStore.getState().editSwatch(target.index, color.hex, addedHexColors);
  } else if (target.type === 'tray') {
    const { editColor, addSampledColor } = stores.trayStore.getState();
    editColor(target.colorId, color.hex);
    for (const hex of addedHexColors) addSampledColor(hex);
  } else {
    const palette = selectPalette(stores.paletteStore.getState(), target.paletteId);
    if (!palette || addedHexColors.length > getAdditionCapacity(stores, target)) return false;
    commitToPalette(stores, target, edit);
  }
  stores.recentColorStore.getState().addRecentColors([color.hex, ...addedHexColors]);
  return true;
}
