const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The workspace keeps its packages, and core, beside the app rather than inside it.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'core'].map((folder) => path.resolve(__dirname, '..', folder)),
});
