const { expect } = require('@playwright/test');
const { createTouchscreen } = require('./touchscreen');

const HEX_PATTERN = /#[0-9A-F]{6}/;

/** The user's actions on the preview in `page`. Controls are found by role and accessible name. */
function createAppDriver(page) {
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });

  const app = {
    page,
    touch: createTouchscreen(page),
    getControl,
    getButton: (name) => getControl('button', name),
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    getCard: (name) => page.getByRole('button').and(page.locator(`[aria-label^="${name}, "]`)),
    getSwatches: () => page.getByRole('button', { name: /^Colour #/ }),

    async open(query = '') {
      await page.goto(`/?${query}`);
      await expect(page.getByRole('heading').first()).toBeVisible();
    },

    /** Reloads the page once the preview's storage has finished writing. */
    async restart() {
      await expect
        .poll(() => page.evaluate(() => window.previewServices.storage.pendingWriteCount))
        .toBe(0);
      await page.reload();
    },

    async tapButton(...names) {
      for (const name of names) await app.getButton(name).tap();
    },

    async readSwatches() {
      const labels = await app
        .getSwatches()
        .evaluateAll((nodes) => nodes.map((node) => node.ariaLabel));
      return labels.map((label) => label.match(HEX_PATTERN)[0]);
    },

    async expectSwatches(hexColors) {
      await expect.poll(app.readSwatches).toEqual(hexColors);
    },

    /** Resolves to the loupe's HEX value, once the reads for earlier positions have finished. */
    async readSettledLoupe() {
      const readings = [];
      const isSettled = async () => {
        readings.unshift(await getControl('img', 'Loupe').textContent());
        return readings[0] === readings[2];
      };
      await expect.poll(isSettled, { intervals: [500] }).toBe(true);
      return readings[0].match(HEX_PATTERN)[0];
    },

    async openLiveCamera(query = 'scene=paint_brushes') {
      await app.open(query);
      await app.tapButton('Camera');
      await expect(app.getText('Live')).toBeVisible();
    },

    async openPalette(name, query = 'fixture=demo') {
      await app.open(query);
      await app.getCard(name).tap();
      await expect(app.getButton('Add colour')).toBeVisible();
    },

    /** `file` is `{ name, mimeType, buffer }`, or a path. */
    async chooseFile(file, buttonName = 'Import Photo') {
      const chooserPromise = page.waitForEvent('filechooser');
      await app.tapButton(buttonName);
      await (await chooserPromise).setFiles(file);
    },

    /** Imports `file`, and resolves to the bounding box of the photo view. */
    async importPhoto(file) {
      await app.chooseFile(file);
      return app.getPhotoBox();
    },

    getPhotoBox: () => getControl('img', 'Photo').boundingBox({ timeout: 90_000 }),

    async saveName(name) {
      await getControl('textbox', 'Palette name').fill(name);
      await app.tapButton('Save');
    },

    toggleSync: () => getControl('switch', 'Cloud Sync').tap(),

    setOnline: (isOnline) =>
      page.evaluate((value) => window.previewServices.network.setOnline(value), isOnline),

    setActive: (isActive) =>
      page.evaluate((value) => window.previewServices.appState.setActive(value), isActive)
  };
  return app;
}

module.exports = { createAppDriver };
