import { isDeleted } from '../palette/palette';
import { encodeRecord } from './snapshotFormat';

function isSameSwatch(first, second) {
  return (
    first.id === second.id &&
    first.hex === second.hex &&
    first.label === second.label &&
    first.createdAt === second.createdAt
  );
}

// Nearly every comparison is between two copies of one version; this avoids serializing them.
function hasSameFields(first, second) {
  return (
    first.name === second.name &&
    first.source === second.source &&
    first.hasReferencePhoto === second.hasReferencePhoto &&
    first.createdAt === second.createdAt &&
    first.deletedAt === second.deletedAt &&
    first.swatches.length === second.swatches.length &&
    first.swatches.every((swatch, index) => isSameSwatch(swatch, second.swatches[index]))
  );
}

function compareStrings(first, second) {
  if (first === second) return 0;
  return first > second ? 1 : -1;
}

/**
 * Orders two versions of one palette, identically on every device: by `updatedAt`, then deletion,
 * then serialization. Returns 1 if `first` is later, -1 if it is earlier and 0 if they are equal.
 */
export function compareVersions(first, second) {
  if (first.updatedAt !== second.updatedAt) {
    return compareStrings(first.updatedAt, second.updatedAt);
  }
  if (isDeleted(first) !== isDeleted(second)) return isDeleted(first) ? 1 : -1;
  if (hasSameFields(first, second)) return 0;
  return compareStrings(encodeRecord(first), encodeRecord(second));
}

/** `other` may be undefined; every version is later than an absent one. */
export function isLaterVersion(record, other) {
  return other === undefined || compareVersions(record, other) > 0;
}
