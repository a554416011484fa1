const { getCenter } = require('../support/touchscreen');

const createModeState = (mode) => async (app) => {
  await app.open(`camera=${mode}`);
  await app.tapButton('Camera');
};

const createLiveState =
  (query, ...buttonNames) =>
  async (app) => {
    await app.openLiveCamera(query);
    await app.tapButton(...buttonNames);
  };

module.exports = {
  'camera-requesting': createModeState('requesting'),
  'camera-denied': createModeState('denied'),
  'camera-starting': createModeState('starting'),
  'camera-failed': createModeState('failed'),
  'camera-live-3': createLiveState('scene=dandelions', 'Fewer colours', 'Fewer colours'),
  'camera-live-5': createLiveState('scene=paint_brushes&fixture=demo'),
  'camera-live-8': createLiveState('scene=mountain_path', ...Array(3).fill('More colours')),
  'camera-frozen': createLiveState('scene=autumn_mountain&fixture=demo', 'Freeze'),
  'camera-frozen-landscape': createLiveState('scene=fig_bowl&orientation=landscape', 'Freeze'),
  'camera-name-sheet': createLiveState('scene=autumn_mountain', 'Save Palette'),
  'camera-name-sheet-disk-full': createLiveState(
    'scene=fig_bowl&files=full',
    'Save Palette',
    'Save'
  ),
  async 'camera-marker-drag'(app) {
    await app.openLiveCamera();
    await app.tapButton('Freeze');
    await app.touch.press(await getCenter(app.page.getByTestId('frozen-marker').first()));
    await app.touch.moveTo({ x: 200, y: 300 });
  },
  async 'camera-paused'(app) {
    await app.openLiveCamera();
    await app.setActive(false);
  },
  async 'camera-reference-saved'(app) {
    await app.openLiveCamera();
    await app.tapButton('Shutter');
    await app.getText('Reference saved').waitFor();
  },
  async 'camera-reference-failed'(app) {
    await app.openLiveCamera('scene=paint_brushes&files=full');
    await app.tapButton('Shutter');
    await app.page.getByRole('alert').waitFor();
  }
};
