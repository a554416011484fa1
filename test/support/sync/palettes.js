import { v4 as createUuid } from 'uuid';
import { encodeRecord, joinLines } from '../../../src/libs/sync/snapshotFormat';

/** Returns the ISO timestamp `seconds` after 1 January 2027. */
export function getTimestamp(seconds) {
  return new Date(Date.UTC(2027, 0, 1) + seconds * 1000).toISOString();
}

export function buildPalette(overrides) {
  return {
    id: createUuid(),
    name: 'Harbour',
    swatches: [{ id: createUuid(), hex: '#336699', label: null, createdAt: getTimestamp(0) }],
    referencePhotoId: null,
    hasReferencePhoto: false,
    source: 'manual',
    createdAt: getTimestamp(0),
    updatedAt: getTimestamp(0),
    deletedAt: null,
    syncState: 'pending',
    ...overrides
  };
}

export function buildRevision(palette, seconds, changes) {
  return { ...palette, updatedAt: getTimestamp(seconds), ...changes };
}

export function buildTombstone(palette, seconds) {
  return buildRevision(palette, seconds, { deletedAt: getTimestamp(seconds) });
}

export function buildSnapshotText(palettes) {
  return joinLines(palettes.map(encodeRecord));
}
