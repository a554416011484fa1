import { fromByteArray, toByteArray } from 'base64-js';

const EXPORT_DIRECTORY_NAME = 'Exports';
// The first two belong to expo-image-manipulator and expo-image-picker, which never clear them.
const TEMPORARY_DIRECTORY_NAMES = ['ImageManipulator', 'ImagePicker', EXPORT_DIRECTORY_NAME];

// react-native-fs takes paths, and does not percent-decode a URI.
const convertUriToPath = (uri) => decodeURIComponent(uri.replace(/^file:\/\//, ''));
const convertPathToUri = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/**
 * App storage through `fileSystem`, the react-native-fs module. Photos are addressed by file name
 * and excluded from backup. Deletions never reject: the next launch retries what they leave.
 *
 * - `storePhotoFile(sourceUri, fileName)`, `getPhotoUri(fileName)`, `listPhotoFiles()` and
 *   `deletePhotoFile(fileName)` manage the reference photos.
 * - `openFile(uri)` resolves to `{ size, readBytes(offset, length) }`.
 * - `writeTemporaryFile(fileName, bytes)` resolves to a URI.
 * - `deleteTemporaryFile(uri)` and `clearTemporaryFiles()` clean the cache.
 */
export function createFileService(fileSystem) {
  const photoDirectory = `${fileSystem.DocumentDirectoryPath}/references`;
  const getPhotoPath = (fileName) => `${photoDirectory}/${fileName}`;
  const getCachePath = (name) => `${fileSystem.CachesDirectoryPath}/${name}`;

  // `unlink` also rejects for a path that does not exist.
  const deletePath = (path) => fileSystem.unlink(path).catch(() => {});

  const createPhotoDirectory = () =>
    fileSystem.mkdir(photoDirectory, { NSURLIsExcludedFromBackupKey: true });

  return {
    getPhotoUri: (fileName) => convertPathToUri(getPhotoPath(fileName)),

    async storePhotoFile(sourceUri, fileName) {
      await createPhotoDirectory();
      await fileSystem.copyFile(convertUriToPath(sourceUri), getPhotoPath(fileName));
    },

    async listPhotoFiles() {
      await createPhotoDirectory();
      return fileSystem.readdir(photoDirectory);
    },

    deletePhotoFile: (fileName) => deletePath(getPhotoPath(fileName)),

    async openFile(uri) {
      const path = convertUriToPath(uri);
      const { size } = await fileSystem.stat(path);
      const readBytes = async (offset, length) =>
        toByteArray(await fileSystem.read(path, length, offset, 'base64'));
      return { size, readBytes };
    },

    async writeTemporaryFile(fileName, bytes) {
      const directory = getCachePath(EXPORT_DIRECTORY_NAME);
      const path = `${directory}/${fileName}`;
      await fileSystem.mkdir(directory);
      await fileSystem.writeFile(path, fromByteArray(bytes), 'base64');
      return convertPathToUri(path);
    },

    deleteTemporaryFile: (uri) => deletePath(convertUriToPath(uri)),

    async clearTemporaryFiles() {
      await Promise.all(TEMPORARY_DIRECTORY_NAMES.map(getCachePath).map(deletePath));
    }
  };
}
