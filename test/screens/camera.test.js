import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  launchApp,
  openLiveCamera,
  performAccessibilityAction,
  pressControls,
  readSwatches,
  typeText
} from '../support/appDriver';
import { createStripedBitmap, OTHER_STRIPE_COLORS, STRIPE_COLORS } from '../support/bitmaps';
import { buildPalette } from '../support/factories';
import { createTestDevice } from '../support/testDevice';

async function launchCamera(device) {
  const launchedDevice = await launchApp(device);
  await openLiveCamera();
  return launchedDevice;
}

test('the bar shows the colours of the scene, each with a marker', async () => {
  await launchCamera();

  expect(readSwatches().sort()).toEqual([...STRIPE_COLORS].sort());
  expect(screen.getAllByTestId('live-marker')).toHaveLength(5);
});

test('a landscape picture hides the live markers', async () => {
  const device = createTestDevice();
  device.sensor.bitmap = createStripedBitmap(STRIPE_COLORS, 1920, 1080);
  await launchCamera(device);

  expect(readSwatches()).toHaveLength(5);
  expect(screen.queryAllByTestId('live-marker')).toHaveLength(0);
});

test('the count starts from the Settings value', async () => {
  await launchApp();
  await pressControls('Settings', 'More colours', 'More colours', 'Back');
  await openLiveCamera();

  expect(readSwatches()).toHaveLength(7);
});

test.each([
  ['increment', 8],
  ['decrement', 3]
])('the stepper action "%s" stops at %i colours', async (actionName, expected) => {
  await launchCamera();
  for (let step = 0; step < 4; step += 1)
    await performAccessibilityAction('Colours to extract', actionName);

  expect(readSwatches()).toHaveLength(expected);
});

test('tapping a live swatch freezes the palette', async () => {
  const { sensor } = await launchCamera();
  const swatches = readSwatches();
  await pressControls(/^Colour #/);
  sensor.bitmap = createStripedBitmap(OTHER_STRIPE_COLORS);
  await advanceTime(1000);

  expect(screen.getByText('Frozen · tap a colour')).toBeOnTheScreen();
  expect(readSwatches()).toEqual(swatches);
});

test('Unfreeze follows the scene again', async () => {
  const { sensor } = await launchCamera();
  await pressControls('Freeze');
  sensor.bitmap = createStripedBitmap(OTHER_STRIPE_COLORS);
  await pressControls('Unfreeze');
  await advanceTime(500);

  expect(readSwatches().sort()).toEqual([...OTHER_STRIPE_COLORS].sort());
});

test('the torch is lit only while live', async () => {
  const { sensor } = await launchCamera();
  await pressControls('Torch');
  expect(sensor.previewProps.isTorchOn).toBe(true);

  await pressControls('Freeze');
  expect(sensor.previewProps.isTorchOn).toBe(false);
});

describe('Shutter', () => {
  async function pressShutter() {
    await pressControls('Shutter');
    await advanceTime(200);
  }

  test('stores the picture with the colours on screen, and stays live', async () => {
    const { readRecords } = await launchCamera();
    await pressShutter();

    expect(readRecords('photos')).toMatchObject([
      { width: 886, height: 1920, hexColors: readSwatches() }
    ]);
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('confirms with a toast that opens Photo Sampler', async () => {
    await launchCamera();
    await pressShutter();
    expect(screen.getByText('Reference saved')).toBeOnTheScreen();

    await pressControls('Open');
    await advanceTime();
    expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
  });

  test('on a full disk gives a message and no record', async () => {
    const { fileSystem, readRecords } = await launchCamera();
    fileSystem.isFull = true;
    await pressShutter();

    expect(screen.getByText(/^Reference not saved/)).toBeOnTheScreen();
    expect(readRecords('photos')).toEqual([]);
  });
});

describe('Save Palette', () => {
  test('freezes, and offers the next unused name', async () => {
    await launchCamera(createTestDevice({ palettes: [buildPalette({ name: 'Palette 2' })] }));
    await pressControls('Save Palette');
    expect(screen.getByLabelText('Palette name')).toHaveDisplayValue('Palette 3');

    await pressControls('Cancel');
    expect(screen.getByLabelText('Unfreeze')).toBeOnTheScreen();
  });

  test('stores the frozen picture and links it', async () => {
    const { readRecords } = await launchCamera();
    await pressControls('Save Palette', 'Save');

    const [photo] = readRecords('photos');
    expect(readRecords('palettes')).toMatchObject([
      { source: 'camera', referencePhotoId: photo.id }
    ]);
  });

  test('stores no picture with the switch off', async () => {
    const { readRecords } = await launchCamera();
    await pressControls('Save Palette', 'Keep the photo as a reference', 'Save');

    expect(readRecords('palettes')).toMatchObject([{ referencePhotoId: null }]);
    expect(readRecords('photos')).toEqual([]);
  });

  test('keeps the sheet and the name when the picture cannot be stored', async () => {
    const { fileSystem, readRecords } = await launchCamera();
    fileSystem.isFull = true;
    await pressControls('Save Palette');
    await typeText('Palette name', 'Park');
    await pressControls('Save');

    expect(screen.getByText(/^Couldn't keep the photo/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Palette name')).toHaveDisplayValue('Park');
    expect(readRecords('palettes')).toEqual([]);
  });

  test("closes its sheet on Android's back button, and stays in the camera", async () => {
    const { services } = await launchCamera();
    await pressControls('Save Palette');
    await changeDevice(services.system.pressBackButton);

    expect(screen.queryByLabelText('Palette name')).toBeNull();
    expect(screen.getByLabelText('Shutter')).toBeOnTheScreen();
  });
});

describe('a frozen swatch', () => {
  async function editFirstSwatch(device) {
    const launchedDevice = await launchCamera(device);
    await pressControls('Freeze');
    const [, ...otherSwatches] = readSwatches();
    await pressControls(/^Colour #/);
    await typeText('HEX', '#FF0000');
    return { ...launchedDevice, otherSwatches };
  }

  test('is replaced by Done, and the camera stays frozen', async () => {
    const { otherSwatches } = await editFirstSwatch();
    await pressControls('Done');
    await advanceTime(500);

    expect(readSwatches()).toEqual(['#FF0000', ...otherSwatches]);
    expect(screen.getByLabelText('Unfreeze')).toBeOnTheScreen();
  });

  test('brings its staged additions into the bar', async () => {
    const { otherSwatches } = await editFirstSwatch();
    await pressControls('Add #00FFFF', 'Done');

    expect(readSwatches()).toEqual(['#FF0000', ...otherSwatches, '#00FFFF']);
  });

  test('can be kept alone in an existing palette', async () => {
    const { readRecords } = await editFirstSwatch(
      createTestDevice({ palettes: [buildPalette({ hexColors: ['#111111'] })] })
    );
    await pressControls('Add to Palette', 'Park, 1 colour');

    expect(readRecords('palettes')).toMatchObject([
      { swatches: [{ hex: '#111111' }, { hex: '#FF0000' }] }
    ]);
  });

  test('can be kept alone in a new palette', async () => {
    const { readRecords } = await editFirstSwatch();
    await pressControls('Add to Palette', 'New Palette', 'Save');

    expect(readRecords('palettes')).toMatchObject([{ swatches: [{ hex: '#FF0000' }] }]);
  });
});
