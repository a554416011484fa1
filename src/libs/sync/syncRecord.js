import { isDeleted } from '../palette/palette';

function toSwatchRecord({ id, hex, label, createdAt }) {
  return { id, hex, label, createdAt };
}

/**
 * The allowlist of fields that may leave the device. A tombstone is sent without its content, so a
 * deletion frees cloud storage at once and the later local purge does not create a new version.
 */
export function toSyncRecord(palette) {
  const hasContent = !isDeleted(palette);
  return {
    id: palette.id,
    name: hasContent ? palette.name : '',
    swatches: hasContent ? palette.swatches.map(toSwatchRecord) : [],
    referencePhotoId: null,
    hasReferencePhoto: hasContent && palette.hasReferencePhoto,
    source: palette.source,
    createdAt: palette.createdAt,
    updatedAt: palette.updatedAt,
    deletedAt: palette.deletedAt
  };
}
