const sharp = require('sharp');
const { expect, test } = require('./support/test');
const { visitAllScreens } = require('./support/walkthrough');

/** Resolves to whether the screen's bottom-left corner, which no control covers, is dark. */
async function isScreenDark(page) {
  const clip = { x: 0, y: page.viewportSize().height - 4, width: 4, height: 4 };
  const { channels } = await sharp(await page.screenshot({ clip })).stats();
  return channels.slice(0, 3).every((channel) => channel.mean < 64);
}

test('acceptance check 12: Dark renders every screen dark while the system is light', async ({
  app,
  page
}) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await app.open('fixture=demo&scene=fig_bowl');
  expect(await isScreenDark(page)).toBe(false);
  await app.tapButton('Settings');
  await app.getControl('radio', 'Dark').tap();
  await app.tapButton('Back');

  await visitAllScreens(app, (screenName) =>
    expect.poll(() => isScreenDark(page), screenName).toBe(true)
  );
});

test('System follows a change of the system setting', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await app.open();

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect.poll(() => isScreenDark(page)).toBe(true);
});
