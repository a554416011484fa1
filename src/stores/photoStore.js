import { v4 as createUuid } from 'uuid';
import * as z from 'zod/mini';
import { limitSize } from '../libs/image/geometry';
import { hexSchema, timestampSchema } from '../libs/palette/paletteSchema';
import { createPersistedStore } from './persistence/createPersistedStore';
import { createRecordStorage } from './persistence/recordStorage';

const STORE_NAME = 'photos';
const THUMBNAIL_SIZE = 640;

// `localPath` is a file name, because the app's container path changes between iOS updates.
const photoSchema = z.object({
  id: z.uuid(),
  localPath: z.string(),
  width: z.int(),
  height: z.int(),
  hexColors: z.array(hexSchema),
  createdAt: timestampSchema
});

export function getThumbnailName(photoId) {
  return `${photoId}.thumbnail.jpg`;
}

/** Returns the reference photos, newest first. */
export function selectPhotos({ records }) {
  return Object.values(records).sort((first, second) =>
    first.createdAt < second.createdAt ? 1 : -1
  );
}

/** `records` holds the reference photos by id. A record is added only once its files exist. */
export function createPhotoStore(persistence, { files, pixelReader }) {
  const storage = createRecordStorage(persistence, photoSchema);

  async function storeJpeg(image, size, fileName) {
    const temporaryUri = await pixelReader.writeJpeg(image, { size });
    try {
      await files.storePhotoFile(temporaryUri, fileName);
    } finally {
      await files.deleteTemporaryFile(temporaryUri);
    }
  }

  async function deleteFiles({ id, localPath }) {
    await Promise.all([localPath, getThumbnailName(id)].map(files.deletePhotoFile));
  }

  return createPersistedStore({ name: STORE_NAME, storage }, (set, get) => ({
    records: {},

    /**
     * Stores a photo and resolves to its id. With `originalUri` that file is copied unchanged and
     * `image` only supplies the thumbnail; without it, `image` is encoded as the photo.
     */
    async addPhoto({ image, size, hexColors, originalUri }) {
      const id = createUuid();
      const extension = originalUri?.match(/\.(\w+)$/)?.[1] ?? 'jpg';
      const localPath = `${id}.${extension}`;
      const photo = { id, localPath, ...size, hexColors, createdAt: new Date().toISOString() };
      try {
        if (originalUri) await files.storePhotoFile(originalUri, localPath);
        else await storeJpeg(image, size, localPath);
        await storeJpeg(image, limitSize(size, THUMBNAIL_SIZE), getThumbnailName(id));
      } catch (error) {
        await deleteFiles(photo);
        throw error;
      }
      set({ records: { ...get().records, [id]: photo } });
      return id;
    },

    async removePhotos(photoIds) {
      const records = { ...get().records };
      const photos = photoIds.map((id) => records[id]).filter(Boolean);
      for (const { id } of photos) delete records[id];
      set({ records });
      // If the rows cannot be removed yet, the files stay for `deleteOrphanFiles`.
      if (await persistence.writeQueue.flushWrites()) await Promise.all(photos.map(deleteFiles));
    },

    /** Deletes the files that an interrupted save or deletion left without a row. */
    async deleteOrphanFiles(unreadableKeys) {
      const isOrphan = (fileName) => {
        const [id] = fileName.split('.');
        return !get().records[id] && !unreadableKeys.includes(`${STORE_NAME}/${id}`);
      };
      const fileNames = await files.listPhotoFiles();
      await Promise.all(fileNames.filter(isOrphan).map(files.deletePhotoFile));
    }
  }));
}
