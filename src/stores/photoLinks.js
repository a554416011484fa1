import { isDeleted } from '../libs/palette/palette';
import { selectLinkingPalettes, selectPalette } from './paletteStore';

/** Deletes a photo when its last linking palette is deleted, on this device or by sync. */
export function watchPhotoLinks(paletteStore, photoStore) {
  return paletteStore.subscribe((state, previousState) => {
    const unlinkedPhotoIds = Object.values(previousState.records)
      .filter((palette) => palette.referencePhotoId !== null && !isDeleted(palette))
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
