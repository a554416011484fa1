const resolveWorklets = require('react-native-worklets/jest/resolver');

// Gesture Handler resolves to its source, which Babel workletizes; its compiled build is not.
function filterPackage(manifest) {
  const isSwipeable = manifest.main?.includes('ReanimatedSwipeable');
  if (manifest.name === 'react-native-gesture-handler' || isSwipeable) {
    return { ...manifest, main: manifest['react-native'] };
  }
  if (manifest.name === 'react-native') {
    return { ...manifest, exports: undefined };
  }
  return manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: filterPackage });
