const path = require('node:path');
const sharp = require('sharp');
const STATES = require('../states');
const { test } = require('../support/test');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ANIMATION_TIMEOUT_MS = 900;

// The states that the README shows, with the project that each is taken from.
const README_PROJECTS = {
  'camera-live-5': 'dark-large',
  'library-filled': 'light-large',
  'sampler-loupe': 'dark-large',
  'editor-disc': 'light-large',
  'detail-photo': 'dark-large'
};

for (const [stateName, openState] of Object.entries(STATES)) {
  test(
    stateName,
    { tag: README_PROJECTS[stateName] ? '@readme' : [] },
    async ({ app }, { project }) => {
      await openState(app);
      await app.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      const screenshot = await app.page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${stateName}.png`)
      });
      if (README_PROJECTS[stateName] === project.name) {
        await sharp(screenshot)
          .webp({ quality: 82 })
          .toFile(path.join(ROOT_DIRECTORY, 'docs/images', `${stateName}.webp`));
      }
    }
  );
}
