import { createFileService } from '../../src/services/files';
import { createFakeFileSystem } from '../support/fakeFileSystem';

const PICKED_PATH = '/my app/Caches/ImagePicker/café 1.jpg';
const PICKED_URI = 'file:///my%20app/Caches/ImagePicker/caf%C3%A9%201.jpg';

function createFiles() {
  const contents = new Map([[PICKED_PATH, Buffer.from([1, 2, 3, 4])]]);
  const fileSystem = createFakeFileSystem({ containerPath: '/my app', contents });
  return { fileSystem, ...createFileService(fileSystem) };
}

test('a photo is copied from a percent-encoded URI', async () => {
  const { storePhotoFile, listPhotoFiles } = createFiles();
  await storePhotoFile(PICKED_URI, 'photo.jpg');

  expect(await listPhotoFiles()).toEqual(['photo.jpg']);
});

test('the photo directory is excluded from iOS backup', async () => {
  const { storePhotoFile, fileSystem } = createFiles();
  await storePhotoFile(PICKED_URI, 'photo.jpg');

  expect(fileSystem.directoryOptions.get('/my app/Documents/references')).toEqual({
    NSURLIsExcludedFromBackupKey: true
  });
});

test('a photo URI is percent-encoded', () => {
  expect(createFiles().getPhotoUri('photo.jpg')).toBe(
    'file:///my%20app/Documents/references/photo.jpg'
  );
});

test('deleting a missing photo does not reject', async () => {
  await expect(createFiles().deletePhotoFile('missing.jpg')).resolves.toBeUndefined();
});

test('openFile reads a byte range', async () => {
  const file = await createFiles().openFile(PICKED_URI);

  expect([file.size, [...(await file.readBytes(1, 2))]]).toEqual([4, [2, 3]]);
});

test('a temporary file is readable through its URI', async () => {
  const { writeTemporaryFile, openFile } = createFiles();
  const file = await openFile(
    await writeTemporaryFile('Dusk 🌅 & more.ase', Uint8Array.of(0, 255))
  );

  expect([...(await file.readBytes(0, 2))]).toEqual([0, 255]);
});

test('clearTemporaryFiles empties the cache and keeps the photos', async () => {
  const { storePhotoFile, writeTemporaryFile, clearTemporaryFiles, fileSystem } = createFiles();
  fileSystem.contents.set('/my app/Caches/ImageManipulator/frame.png', Buffer.alloc(1));
  await writeTemporaryFile('Park.ase', Uint8Array.of(1));
  await storePhotoFile(PICKED_URI, 'photo.jpg');

  await clearTemporaryFiles();

  expect([...fileSystem.contents.keys()]).toEqual(['/my app/Documents/references/photo.jpg']);
});
