import { screen } from '@testing-library/react-native';
import { createFakeCloudService } from '../../dev/fakes/fakeCloud';
import {
  advanceTime,
  changeDevice,
  launchApp,
  launchPalette,
  pressControls,
  readSwatches,
  typeText
} from '../support/appDriver';
import { buildPalette } from '../support/factories';
import { createTestDevice, launchStores } from '../support/testDevice';

const SYNC_DURATION_MS = 1500;

/** Opens a synced palette. `editRemotely` changes it on a second device, and syncs both. */
async function openSyncedPalette() {
  const palette = buildPalette();
  const device = await launchApp(createTestDevice({ palettes: [palette] }));
  await pressControls('Settings', 'Cloud Sync', 'Back', /^Park, /);

  const otherDevice = createTestDevice();
  otherDevice.services.cloud = createFakeCloudService({
    ...otherDevice.services,
    cloud: device.cloud
  });
  const { cloudSyncStore, paletteStore } = await launchStores(otherDevice);
  await changeDevice(cloudSyncStore.getState().enableSync);

  async function editRemotely(editPalette) {
    editPalette(paletteStore.getState(), palette);
    await advanceTime(SYNC_DURATION_MS);
  }

  return { ...device, editRemotely };
}

test('with sync off, Settings says that palettes are only on this phone', async () => {
  await launchApp();
  await pressControls('Settings');

  expect(screen.getByLabelText('Cloud Sync')).not.toBeChecked();
  expect(screen.getByText(/^Your palettes are only on this phone/)).toBeOnTheScreen();
});

test('without an account the status names the cause, and Try again recovers', async () => {
  const { cloud } = await launchApp();
  const { accountId } = cloud;
  cloud.accountId = null;
  await pressControls('Settings', 'Cloud Sync');
  expect(screen.getByText('Unavailable – not signed in to cloud')).toBeOnTheScreen();

  cloud.accountId = accountId;
  await pressControls('Try again');
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('an open palette shows a remote edit', async () => {
  const { editRemotely } = await openSyncedPalette();
  await editRemotely((store, { id }) => store.addSwatches(id, [{ hex: '#000000' }]));

  expect(readSwatches().at(-1)).toBe('#000000');
});

test('an open palette says that it was deleted remotely', async () => {
  const { editRemotely } = await openSyncedPalette();
  await editRemotely((store, { id }) => store.deletePalette(id));

  expect(screen.getByText('This palette was deleted on another device.')).toBeOnTheScreen();
});

test('a colour whose palette is deleted remotely during its edit is saved in a new palette', async () => {
  const { editRemotely } = await openSyncedPalette();
  await pressControls(/^Colour #/);
  await typeText('HEX', 'abc');
  await editRemotely((store, { id }) => store.deletePalette(id));
  await pressControls('Done');
  expect(screen.getByText(/deleted or filled on another device/)).toBeOnTheScreen();

  await pressControls('Save');
  expect(readSwatches()).toEqual(['#AABBCC']);
});

test('a conflict is reported once', async () => {
  const { readRecords } = await launchPalette(buildPalette({ syncState: 'conflict' }));
  expect(screen.getByText('Updated from another device')).toBeOnTheScreen();
  expect(readRecords('palettes')).toMatchObject([{ syncState: 'synced' }]);

  await pressControls('Back', /^Park, /);
  expect(screen.queryByText('Updated from another device')).toBeNull();
});
