const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// A file written to one of these would show Fast Refresh's indicator in the next screenshot.
const OUTPUT_DIRECTORIES = /[\\/](screenshots|test-results|docs[\\/]images)[\\/]/;

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.blockList = [config.resolver.blockList, OUTPUT_DIRECTORIES].flat();

module.exports = config;
