import nativePicker from 'expo-image-picker/src/ExponentImagePicker';
import { createPhotoPickerService } from '../../src/services/photoPicker';

jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn()
}));

const PHOTO = { uri: 'file:///photo.heic', width: 4032, height: 3024 };
const { pickPhoto, getPendingPhoto, getLibraryAccess } = createPhotoPickerService();

test('a pick asks for the original bytes', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });

  expect(await pickPhoto()).toEqual(PHOTO);
  expect(nativePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: 'current'
    })
  );
});

test('a cancelled pick is null', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto()).toBeNull();
});

test.each([
  [null, null],
  [{ code: 'ERR_PICK', message: 'Failed' }, null],
  [{ canceled: false, assets: [PHOTO] }, PHOTO]
])('the pending result %j is %j', async (result, expected) => {
  nativePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await getPendingPhoto()).toEqual(expected);
});

test.each([
  [{ status: 'undetermined', accessPrivileges: 'none' }, 'unrestricted'],
  [{ status: 'granted', accessPrivileges: 'all' }, 'unrestricted'],
  [{ status: 'granted', accessPrivileges: 'limited' }, 'limited'],
  [{ status: 'denied', accessPrivileges: 'none' }, 'denied']
])('the permission %j is %s', async (permission, expected) => {
  nativePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(permission);

  expect(await getLibraryAccess()).toBe(expected);
});
