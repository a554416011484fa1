// Fails if a production bundle in dist/ contains a module or an asset from dev/.
const { createHash } = require('node:crypto');
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const DIST_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const SCENE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/scenes');

const readJson = (fileName) =>
  JSON.parse(readFileSync(path.join(DIST_DIRECTORY, fileName), 'utf8'));

function checkModules(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes('/src/services/deviceServices.js')) {
    throw new Error(`The ${platform} source map does not list /src/services/deviceServices.js`);
  }
  const devSources = sources.filter((source) => /^\/(dev|test|e2e|benchmark)\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

// Exported assets are named by the MD5 hash of their content.
function checkSceneAsset(fileName) {
  const content = readFileSync(path.join(SCENE_DIRECTORY, fileName));
  const hash = createHash('md5').update(content).digest('hex');
  if (existsSync(path.join(DIST_DIRECTORY, 'assets', hash))) {
    throw new Error(`The export contains dev/scenes/${fileName}`);
  }
}

['ios', 'android'].forEach(checkModules);
readdirSync(SCENE_DIRECTORY).forEach(checkSceneAsset);
