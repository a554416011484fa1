import { createAgedPalette } from '../../dev/fixtures/demoLibrary';
import { createStripedBitmap, STRIPE_COLORS } from './bitmaps';

export function buildPalette({ hexColors = ['#336699', '#CC3333', '#33AA55'], ...fields } = {}) {
  return createAgedPalette({
    name: 'Park',
    ageHours: 1,
    colors: hexColors.map((hex) => ({ hex })),
    ...fields
  });
}

/** Stores a camera photo through `photoStore`, and resolves to its id. */
export async function addCameraPhoto({ manipulator }, { photoStore }) {
  const image = manipulator.createImageRef(createStripedBitmap());
  const size = { width: image.width, height: image.height };
  try {
    return await photoStore.getState().addPhoto({ image, size, hexColors: STRIPE_COLORS });
  } finally {
    image.release();
  }
}

/** Returns `{ promise, resolve, reject }`. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}
