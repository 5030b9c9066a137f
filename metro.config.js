const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's watcher exits when a directory vanishes as it is scanned, which tests and builds cause.
const UNWATCHED_DIRECTORIES = ['__tests__', 'build', 'server', 'test-results'];

function buildDirectoryPattern(name) {
  const escapedPath = path.join(__dirname, name).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}($|/)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(buildDirectoryPattern) },
});
