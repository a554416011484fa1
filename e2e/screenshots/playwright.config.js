const path = require('node:path');
const baseConfig = require('../../playwright.config');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const VIEWPORTS = { large: { width: 393, height: 852 }, small: { width: 320, height: 568 } };

module.exports = {
  ...baseConfig,
  testDir: __dirname,
  testMatch: '*.capture.js',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results/capture'),
  webServer: { ...baseConfig.webServer, cwd: ROOT_DIRECTORY },
  projects: ['light', 'dark'].flatMap((colorScheme) =>
    Object.entries(VIEWPORTS).map(([sizeName, viewport]) => ({
      name: `${colorScheme}-${sizeName}`,
      use: { colorScheme, viewport, deviceScaleFactor: 2 }
    }))
  )
};
