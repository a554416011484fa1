import { paletteSchema } from '../palette/paletteSchema';
import { toSyncRecord } from './syncRecord';

export const SNAPSHOT_FORMAT_VERSION = 1;

export function getSnapshotName(installationId) {
  return `palettes.v${SNAPSHOT_FORMAT_VERSION}.${installationId}`;
}

/** Returns the format version in a snapshot's name, or null if `name` is not a snapshot's. */
export function getFormatVersion(name) {
  const match = /^palettes\.v(\d+)\./.exec(name);
  return match ? Number(match[1]) : null;
}

function encodeSwatch({ id, hex, label, createdAt }) {
  return [id, hex, label, Date.parse(createdAt)];
}

/** Returns the canonical serialization of a palette or record: one line of a snapshot. */
export function encodeRecord(palette) {
  const record = toSyncRecord(palette);
  return JSON.stringify([
    record.id,
    record.name,
    record.source,
    record.hasReferencePhoto,
    Date.parse(record.createdAt),
    Date.parse(record.updatedAt),
    record.deletedAt && Date.parse(record.deletedAt),
    record.swatches.map(encodeSwatch)
  ]);
}

function decodeTimestamp(epochMs) {
  if (!Number.isInteger(epochMs)) {
    throw new TypeError(`epochMs must be an integer, received ${epochMs}`);
  }
  return new Date(epochMs).toISOString();
}

function decodeSwatch([id, hex, label, createdAt]) {
  return { id, hex, label, createdAt: decodeTimestamp(createdAt) };
}

function decodeFields(fields) {
  const [id, name, source, hasReferencePhoto, createdAt, updatedAt, deletedAt, swatches] = fields;
  return {
    id,
    name,
    swatches: swatches.map(decodeSwatch),
    referencePhotoId: null,
    hasReferencePhoto,
    source,
    createdAt: decodeTimestamp(createdAt),
    updatedAt: decodeTimestamp(updatedAt),
    deletedAt: deletedAt === null ? null : decodeTimestamp(deletedAt)
  };
}

/** Returns the record in `line`, or null if the line is corrupt or breaks a palette rule. */
export function decodeRecord(line) {
  try {
    const fields = decodeFields(JSON.parse(line));
    return toSyncRecord(paletteSchema.parse({ ...fields, syncState: 'synced' }));
  } catch {
    return null;
  }
}

export function splitLines(text) {
  return text.split('\n').filter((line) => line !== '');
}

export function joinLines(lines) {
  return `${lines.join('\n')}\n`;
}
