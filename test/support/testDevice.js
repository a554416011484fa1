import { createFakeAppState } from '../../dev/fakes/fakeAppState';
import { createFakeCamera } from '../../dev/fakes/fakeCamera';
import { createFakeCloud, createFakeCloudService } from '../../dev/fakes/fakeCloud';
import { createFakeHandoff } from '../../dev/fakes/fakeHandoff';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createFakeSystem } from '../../dev/fakes/fakeSystem';
import { createLibraryRows } from '../../dev/fixtures/generatedLibrary';
import { createFileService } from '../../src/services/files';
import { createPixelReader } from '../../src/services/pixelReader';
import { createStores } from '../../src/stores/createStores';
import { createStripedBitmap } from './bitmaps';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeManipulator } from './fakeManipulator';

/**
 * A phone in memory: `services` for App, and the fakes behind them. Set `sensor.bitmap` to change
 * what the camera sees, and `pickedBitmap` to what the photo picker returns.
 */
export function createTestDevice({
  palettes,
  photos,
  rows,
  fileSystem = createFakeFileSystem()
} = {}) {
  const storage = createFakeStorage({
    rows: new Map(rows ?? createLibraryRows({ palettes, photos }))
  });
  const manipulator = createFakeManipulator(fileSystem);
  const files = createFileService(fileSystem);
  const network = createFakeNetwork();
  const cloud = createFakeCloud();

  const sensor = {
    bitmap: createStripedBitmap(),
    captureCount: 0,
    // The props of the mounted preview.
    previewProps: null,
    SensorView(props) {
      sensor.previewProps = props;
      return null;
    },
    startSensor: async () => {},
    async readPicture() {
      sensor.captureCount += 1;
      return manipulator.createImageRef(sensor.bitmap);
    }
  };

  const photoPicker = {
    getLibraryAccess: async () => 'unrestricted',
    getPendingPhoto: async () => null,
    async pickPhoto() {
      const bitmap = device.pickedBitmap;
      return (
        bitmap && {
          uri: manipulator.writePickedFile(bitmap),
          width: bitmap.width,
          height: bitmap.height
        }
      );
    }
  };

  const services = {
    appState: createFakeAppState(),
    camera: createFakeCamera({ sensor }),
    cloud: createFakeCloudService({ cloud, storage, network }),
    files,
    handoff: createFakeHandoff(),
    network,
    photoPicker,
    pixelReader: createPixelReader(manipulator, files),
    storage,
    system: createFakeSystem()
  };

  /** Returns the stored data of the rows under `storeName`. */
  const readRecords = (storeName) =>
    [...storage.rows]
      .filter(([key]) => key.split('/')[0] === storeName)
      .map(([, text]) => JSON.parse(text).data);

  const device = {
    services,
    sensor,
    manipulator,
    fileSystem,
    cloud,
    readRecords,
    pickedBitmap: null
  };
  return device;
}

/** Starts the app's stores on `device`, as a launch does. */
export async function launchStores(device = createTestDevice()) {
  const stores = createStores(device.services);
  await stores.loadStores();
  return stores;
}
