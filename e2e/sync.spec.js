const { createAppDriver } = require('./support/app');
const { expect, test } = require('./support/test');

/** Turns sync on for `app`, with the demo library, and for a new second device, which it returns. */
async function pairDevices(app) {
  const secondApp = createAppDriver(await app.page.context().newPage());
  await app.open('fixture=demo');
  await secondApp.open('deviceId=b');
  for (const device of [app, secondApp]) {
    await device.tapButton('Settings');
    await device.toggleSync();
    await expect(device.getText('Synced')).toBeVisible();
    await device.tapButton('Back');
  }
  await expect(secondApp.getCard('Fig bowl')).toBeVisible();
  return secondApp;
}

test('acceptance check 10: an offline rename reaches a second device after reconnecting', async ({
  app
}) => {
  const secondApp = await pairDevices(app);

  await app.setOnline(false);
  await app.tapButton('Options for Fig bowl', 'Rename');
  await app.saveName('Ripe fig');
  await app.tapButton('Settings');
  await expect(app.getText('Offline')).toBeVisible();
  await expect(secondApp.getCard('Fig bowl')).toBeVisible();

  await app.setOnline(true);
  await expect(app.getText('Synced')).toBeVisible();
  await expect(secondApp.getCard('Ripe fig')).toBeVisible();
});

test('acceptance check 11: a deleted palette disappears from both devices', async ({ app }) => {
  const secondApp = await pairDevices(app);

  await app.tapButton('Options for Fig bowl', 'Delete', 'Delete');

  await expect(app.getCard('Fig bowl')).toHaveCount(0);
  await expect(secondApp.getCard('Fig bowl')).toHaveCount(0);
  await expect(secondApp.getCard('Provence')).toBeVisible();
});

test('a synced palette says that its photo is on another device', async ({ app }) => {
  const secondApp = await pairDevices(app);

  await secondApp.getCard('Fig bowl').tap();

  await expect(secondApp.getText('Photo on another device')).toBeVisible();
});
