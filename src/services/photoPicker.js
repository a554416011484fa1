import * as ImagePicker from 'expo-image-picker';

// These options return the original bytes, without recompression or a format change.
const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: 'current'
};

function getPickedPhoto(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

/**
 * The system photo picker, which needs no permission.
 *
 * - `pickPhoto()` resolves to `{ uri, width, height }`, a temporary copy, or null if cancelled.
 * - `getPendingPhoto()` does the same for a pick during which Android destroyed the activity.
 * - `getLibraryAccess()` resolves to "denied", "limited" or "unrestricted", and never prompts.
 */
export function createPhotoPickerService() {
  return {
    pickPhoto: async () =>
      getPickedPhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),

    getPendingPhoto: async () => getPickedPhoto(await ImagePicker.getPendingResultAsync()),

    async getLibraryAccess() {
      const { status, accessPrivileges } = await ImagePicker.getMediaLibraryPermissionsAsync();
      if (accessPrivileges === 'limited') return 'limited';
      return status === 'denied' ? 'denied' : 'unrestricted';
    }
  };
}
