import { v4 as createUuid } from 'uuid';
import {
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  TOMBSTONE_RETENTION_DAYS
} from '../../constants/limits';
import { collapseWhitespace, truncateText } from '../text/characters';
import { paletteSchema } from './paletteSchema';

const TOMBSTONE_RETENTION_MS = TOMBSTONE_RETENTION_DAYS * 24 * 60 * 60 * 1000;

function normalizeText(text, maxLength) {
  return truncateText(collapseWhitespace(text), maxLength).trimEnd();
}

export function normalizeName(name) {
  return normalizeText(name, MAX_NAME_LENGTH);
}

export function normalizeLabel(label) {
  return normalizeText(label ?? '', MAX_LABEL_LENGTH) || null;
}

function validatePalette(palette) {
  const { error } = paletteSchema.safeParse(palette);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new RangeError(`palette ${palette.id} is invalid at [${path.join('.')}]: ${message}`);
  }
  return palette;
}

export function createSwatch({ hex, label }) {
  return {
    id: createUuid(),
    hex,
    label: normalizeLabel(label),
    createdAt: new Date().toISOString()
  };
}

/** `colors` is an array of `{ hex, label? }`. Throws a RangeError if a palette rule is broken. */
export function createPalette({ name, colors, source, referencePhotoId = null, syncState }) {
  const createdAt = new Date().toISOString();
  return validatePalette({
    id: createUuid(),
    name: normalizeName(name),
    swatches: colors.map(createSwatch),
    referencePhotoId,
    hasReferencePhoto: referencePhotoId !== null,
    source,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    syncState
  });
}

/**
 * Returns the next version of `palette`. `updatedAt` always increases, even when the previous
 * version came from a device whose clock is ahead. Throws a RangeError if a palette rule is broken.
 */
export function revisePalette(palette, changes) {
  const updatedAtMs = Math.max(Date.now(), Date.parse(palette.updatedAt) + 1);
  const updatedAt = new Date(updatedAtMs).toISOString();
  return validatePalette({ ...palette, ...changes, updatedAt });
}

export function getHexColors(palette) {
  return palette.swatches.map((swatch) => swatch.hex);
}

export function isDeleted(palette) {
  return palette.deletedAt !== null;
}

export function isTombstoneExpired(palette) {
  return isDeleted(palette) && Date.now() - Date.parse(palette.deletedAt) > TOMBSTONE_RETENTION_MS;
}

/** Keeps the id and timestamps, which stop an outdated device from restoring the palette. */
export function purgeTombstoneContent(palette) {
  return { ...palette, name: '', swatches: [] };
}
