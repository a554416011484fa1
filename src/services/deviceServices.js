import * as fileSystem from '@dr.pogodin/react-native-fs';
import storage from '@react-native-async-storage/async-storage';
import { ImageManipulator } from 'expo-image-manipulator';
import { createAppStateService } from './appState';
import { createCameraService } from './camera';
import { createCloudService } from './cloud/cloudService';
import { createFileService } from './files';
import { createHandoffService } from './handoff';
import { createNetworkService } from './network';
import { createPhotoPickerService } from './photoPicker';
import { createPixelReader } from './pixelReader';
import { createSystemService } from './system';

/** `storage` is AsyncStorage; the app uses getAllKeys, multiGet, multiSet and multiRemove. */
export function createDeviceServices() {
  const files = createFileService(fileSystem);
  return {
    appState: createAppStateService(),
    camera: createCameraService(),
    cloud: createCloudService({ storage }),
    files,
    handoff: createHandoffService(files),
    network: createNetworkService(),
    photoPicker: createPhotoPickerService(),
    pixelReader: createPixelReader(ImageManipulator, files),
    storage,
    system: createSystemService()
  };
}
