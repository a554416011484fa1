const path = require('node:path');

const PHOTO_PATH = path.join(__dirname, '../../dev/scenes/fig_bowl.jpg');

const getPoint = (box, x, y) => ({ x: box.x + box.width * x, y: box.y + box.height * y });

async function openPhoto(app, query) {
  await app.open(query);
  return app.importPhoto(PHOTO_PATH);
}

async function extractColors(app, query) {
  const box = await openPhoto(app, query);
  await app.tapButton('Auto Extract');
  await app.getSwatches().first().waitFor();
  return box;
}

async function sampleColors(app, box, sampleCount) {
  for (let index = 0; index < sampleCount; index += 1) {
    await app.touch.drag(getPoint(box, 0.5, 0.3), getPoint(box, 0.25 + index * 0.1, 0.5));
  }
}

// Leaves the next pixel read or file open pending.
const suspendService = (app, serviceName, methodName) =>
  app.page.evaluate(
    ([service, method]) => {
      window.previewServices[service][method] = () => new Promise(() => {});
    },
    [serviceName, methodName]
  );

const createAccessState = (access) => async (app) => {
  await app.open(`photos=${access}`);
  await app.tapButton('Import Photo');
};

const createSheetState = (query, buttonName) => async (app) => {
  await extractColors(app, query);
  await app.tapButton(buttonName);
};

const createLoupeState = (x, y) => async (app) => {
  const box = await extractColors(app);
  await app.touch.press(getPoint(box, 0.5, 0.5));
  await app.touch.moveTo(getPoint(box, x, y));
};

module.exports = {
  async 'sampler-loading'(app) {
    await app.open();
    await suspendService(app, 'files', 'openFile');
    await app.chooseFile(PHOTO_PATH);
    await app.getText('Opening photo…').waitFor();
  },
  'sampler-empty-tray': (app) => openPhoto(app),
  async 'sampler-extracting'(app) {
    await openPhoto(app);
    await suspendService(app, 'pixelReader', 'readPixels');
    await app.tapButton('Auto Extract');
  },
  'sampler-loupe': createLoupeState(0.55, 0.56),
  'sampler-loupe-edge': createLoupeState(0.02, 0.02),
  async 'sampler-zoomed'(app) {
    const center = getPoint(await extractColors(app), 0.5, 0.5);
    await app.touch.pinchOut(center);
    await app.touch.pinchOut(center);
    await app.touch.pinchOut(center);
    await app.touch.pinchOut(center);
  },
  async 'sampler-tray-full'(app) {
    await sampleColors(app, await extractColors(app), 5);
    await app.page.getByRole('alert').waitFor();
  },
  async 'sampler-color-menu'(app) {
    await extractColors(app);
    await app.getSwatches().first().tap();
  },
  'sampler-picker': createSheetState('fixture=demo', 'Add to Existing Palette'),
  'sampler-picker-full-palette': createSheetState('fixture=edgeCases', 'Add to Existing Palette'),
  'sampler-picker-empty': createSheetState('', 'Add to Existing Palette'),
  'sampler-name-sheet': createSheetState('', 'Save as Palette'),
  async 'sampler-discard'(app) {
    await sampleColors(app, await openPhoto(app), 2);
    await app.getSwatches().nth(1).waitFor();
    await app.tapButton('Back');
  },
  async 'sampler-open-failed'(app) {
    await app.open('fixture=demo');
    await app.chooseFile({
      name: 'notes.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('text')
    });
    await app.getText("Couldn't open this image").waitFor();
  },
  'sampler-access-denied': createAccessState('denied'),
  'sampler-access-limited': createAccessState('limited')
};
