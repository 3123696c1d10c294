const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** An inline require costs a call at each use of an import, which adds up in code that runs for every point. */
const EAGER_DIRECTORIES = ['core/src', 'src/features/canvas'];

const eagerFilePaths = EAGER_DIRECTORIES.map(directory => path.join(__dirname, directory)).flatMap(
  directory =>
    readdirSync(directory, { recursive: true }).map(fileName => path.join(directory, fileName)),
);
const blockList = Object.fromEntries(eagerFilePaths.map(filePath => [filePath, true]));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({ transform: { inlineRequires: { blockList } } }),
  },
});
