import { selectPalette } from './paletteStore';

/** Returns the palettes, other than deleted ones, that link any of `photoIds`. */
export function selectLinkingPalettes({ records }, photoIds) {
  const photoIdSet = new Set(photoIds);
  return Object.values(records).filter(
    (palette) => palette.deletedAt === null && photoIdSet.has(palette.referencePhotoId)
  );
}

/** Deletes a photo when its last linking palette is deleted, on this device or by sync. */
export function watchPhotoLinks(paletteStore, photoStore) {
  return paletteStore.subscribe((state, previousState) => {
    const unlinkedPhotoIds = Object.values(previousState.records)
      .filter((palette) => palette.referencePhotoId !== null && palette.deletedAt === null)
      .filter((palette) => !selectPalette(state, palette.id))
      .map((palette) => palette.referencePhotoId)
      .filter((photoId) => selectLinkingPalettes(state, [photoId]).length === 0);
    if (unlinkedPhotoIds.length > 0) photoStore.getState().removePhotos(unlinkedPhotoIds);
  });
}

/** Deletes photos, and keeps the palettes that link them. */
export function deletePhotos({ paletteStore, photoStore }, photoIds) {
  paletteStore.getState().unlinkPhotos(photoIds);
  return photoStore.getState().removePhotos(photoIds);
}
