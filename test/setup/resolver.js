const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Selects the `react-native` entry of gorhom's packages, as Metro does. */
function selectMetroEntry(manifest) {
  return manifest.name?.startsWith('@gorhom/') && manifest['react-native']
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: selectMetroEntry });
