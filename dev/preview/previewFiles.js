import { createStore, del, entries, set } from 'idb-keyval';

// An empty image, so that a missing file fails to load without a network error.
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

/** The files service over IndexedDB and blob URLs. Set `isDiskFull` to make writes reject. */
export async function createPreviewFiles(deviceId) {
  const database = createStore(`files-${deviceId}`, 'photos');
  const storedFiles = await entries(database);
  const photoUris = new Map(storedFiles.map(([name, blob]) => [name, URL.createObjectURL(blob)]));

  const files = {
    isDiskFull: false,

    getPhotoUri: (fileName) => photoUris.get(fileName) ?? MISSING_FILE_URI,

    async storePhotoFile(sourceUri, fileName) {
      if (files.isDiskFull) throw new Error(`Cannot store ${fileName}: isDiskFull is true`);
      const blob = await readBlob(sourceUri);
      await set(fileName, blob, database);
      photoUris.set(fileName, URL.createObjectURL(blob));
    },

    listPhotoFiles: async () => [...photoUris.keys()],

    async deletePhotoFile(fileName) {
      URL.revokeObjectURL(photoUris.get(fileName));
      photoUris.delete(fileName);
      await del(fileName, database);
    },

    async openFile(uri) {
      const blob = await readBlob(uri);
      const readBytes = async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
      return { size: blob.size, readBytes };
    },

    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),

    // Blob URLs end with the page, so a launch finds none to clear.
    clearTemporaryFiles: async () => {}
  };
  return files;
}
