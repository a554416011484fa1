const { createAppDriver } = require('../support/app');
const { liftRow } = require('../support/liftRow');
const { getCenter } = require('../support/touchscreen');

const LONG_NAME = 'Late afternoon light on the harbour wall, seen from the café';

const createDetailState =
  (name, fixture, ...buttonNames) =>
  async (app) => {
    await app.openPalette(name, `fixture=${fixture}`);
    await app.tapButton(...buttonNames);
  };

async function swipeRow(app) {
  await app.openPalette('Harbour at dusk');
  const { x, y } = await getCenter(app.getButton('Colour #513760'));
  await app.touch.drag({ x: x + 60, y }, { x: x - 60, y });
}

async function openEditor(app) {
  await app.openPalette('Studio brushes');
  await app.tapButton('Colour #8B4E2A');
  await app.getControl('textbox', 'HEX').fill('#EB7846');
  await app.getControl('textbox', 'HEX').blur();
}

const createTabState = (name) => async (app) => {
  await openEditor(app);
  await app.getControl('tab', name).tap();
};

const createTypingState = (name, text) => async (app) => {
  await openEditor(app);
  await app.getControl('textbox', name).fill(text);
};

module.exports = {
  'detail-5-colors': createDetailState('Harbour at dusk', 'demo'),
  'detail-photo': createDetailState('Studio brushes', 'demo'),
  'detail-1-color': createDetailState('Single', 'edgeCases'),
  'detail-32-colors': createDetailState('Spectrum', 'edgeCases'),
  'detail-long-name': createDetailState(LONG_NAME, 'edgeCases'),
  'detail-remote-photo-conflict': createDetailState('From my tablet', 'edgeCases'),
  'detail-renaming': createDetailState('Studio brushes', 'demo', 'Rename Studio brushes'),
  'detail-menu': createDetailState(LONG_NAME, 'edgeCases', 'Palette menu'),
  'detail-share': createDetailState('Spectrum', 'edgeCases', 'Palette menu', 'Share as a file'),
  'detail-app-missing': createDetailState('Harbour at dusk', 'demo', 'Send to Drawing App'),
  async 'detail-dragging'(app) {
    await app.openPalette('Harbour at dusk');
    const { x, y } = await liftRow(app, 2);
    await app.touch.moveTo({ x, y: y - 90 });
  },
  'detail-swiped': swipeRow,
  async 'detail-undo'(app) {
    await swipeRow(app);
    await app.tapButton('Delete #513760');
  },
  async 'detail-deleted-by-sync'(app) {
    const otherApp = createAppDriver(await app.page.context().newPage());
    await otherApp.open('fixture=demo&deviceId=b');
    await app.open();
    for (const device of [otherApp, app]) {
      await device.tapButton('Settings');
      await device.toggleSync();
      await device.tapButton('Back');
    }
    await app.getCard('Studio brushes').tap();
    await otherApp.tapButton('Options for Studio brushes', 'Delete', 'Delete');
    await app.getText('Palette deleted').waitFor();
  },
  'editor-disc': createTabState('Triadic'),
  'editor-rgb': createTabState('RGB'),
  'editor-hsb': createTabState('HSB'),
  'editor-typing': createTypingState('HEX', 'abc'),
  'editor-invalid': createTypingState('HEX', 'zz1'),
  'editor-label-too-long': createTypingState('Label', 'Burnt orange from the handle of the brush'),
  async 'editor-staged'(app) {
    await openEditor(app);
    await app.getControl('tab', 'Tetradic').tap();
    await app.page.getByRole('checkbox').nth(0).tap();
    await app.page.getByRole('checkbox').nth(2).tap();
  },
  async 'editor-gray-no-recents'(app) {
    await app.open();
    await app.tapButton('New Palette');
  },
  async 'editor-frozen-swatch'(app) {
    await app.openLiveCamera('scene=paint_brushes&fixture=demo');
    await app.tapButton('Freeze');
    await app.getSwatches().first().tap();
  }
};
