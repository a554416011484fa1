const { expect, test } = require('./support/test');
const { visitAllScreens } = require('./support/walkthrough');

test('using every screen with sync off makes no external request', async ({
  app,
  page,
  baseURL
}) => {
  const origins = new Set();
  page.on('request', (request) => {
    if (request.url().startsWith('http')) origins.add(new URL(request.url()).origin);
  });

  await app.open('fixture=demo&scene=fig_bowl');
  await visitAllScreens(app, async () => {});

  expect([...origins]).toEqual([baseURL]);
  // The fake cloud keeps its snapshots in localStorage.
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
