import { createPhotoPickerService } from '../../src/services/photoPicker';
import { createPixelReader } from '../../src/services/pixelReader';
import { createFakeAppState } from '../fakes/fakeAppState';
import { createFakeCamera } from '../fakes/fakeCamera';
import { createFakeHandoff } from '../fakes/fakeHandoff';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakeSystem } from '../fakes/fakeSystem';
import { installFixture } from './installFixture';
import { createPreviewCloudService } from './previewCloud';
import { createPreviewFiles } from './previewFiles';
import { previewManipulator } from './previewManipulator';
import { createPreviewStorage } from './previewStorage';
import { createSceneSensor } from './sceneSensor';

function downloadFile({ fileName, bytes }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.download = fileName;
  link.click();
}

function createPreviewAppState() {
  const appState = createFakeAppState();
  document.addEventListener('visibilitychange', () => appState.setActive(!document.hidden));
  return appState;
}

/** Builds the services for the preview's query `params`, which docs/architecture.md lists. */
export async function createPreviewServices(params) {
  const deviceId = params.get('deviceId') ?? 'a';
  const storage = await createPreviewStorage(deviceId);
  const files = await createPreviewFiles(deviceId);
  if (params.has('fixture') && storage.rows.size === 0) {
    await installFixture(params, { storage, files });
  }

  const storageMode = params.get('storage');
  storage.isReadFailing = storageMode === 'unreadable';
  storage.isWriteFailing = storageMode === 'full';
  files.isDiskFull = params.get('files') === 'full';

  const network = createFakeNetwork();
  network.setOnline(params.get('sync') !== 'offline');

  return {
    appState: createPreviewAppState(),
    camera: createFakeCamera({
      mode: params.get('camera'),
      sensor: createSceneSensor({
        sceneName: params.get('scene'),
        isLandscape: params.get('orientation') === 'landscape'
      })
    }),
    cloud: createPreviewCloudService({ storage, network, mode: params.get('sync') }),
    files,
    handoff: createFakeHandoff({
      isDrawingAppInstalled: params.get('drawingApp') === 'installed',
      onCopy: (text) => navigator.clipboard.writeText(text),
      onShare: downloadFile
    }),
    network,
    photoPicker: {
      ...createPhotoPickerService(),
      getLibraryAccess: async () => params.get('photos') ?? 'unrestricted'
    },
    pixelReader: createPixelReader(previewManipulator, files),
    storage,
    system: createFakeSystem()
  };
}
