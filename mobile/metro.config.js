const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// Without Watchman, Metro crashes when a directory is deleted just as it starts to watch it. So it
// watches only the app's sources, and none of the output that tools write among them.
const GENERATED_DIRECTORIES = [
  /(?<!node_modules.*)[\\/]core[\\/](dist|coverage)([\\/]|$)/,
  /[\\/]mobile[\\/](coverage|vendor|ios[\\/](build|Pods))([\\/]|$)/,
  /[\\/]android[\\/](app[\\/])?(build|\.cxx|\.gradle|\.kotlin)([\\/]|$)/,
  /[\\/]node_modules[\\/](\.cache|\.vite|\.vite-temp|@react-native[\\/]gradle-plugin)([\\/]|$)/,
];

module.exports = mergeConfig(defaultConfig, {
  watchFolders: [path.resolve(__dirname, '../core'), path.resolve(__dirname, '../node_modules')],
  resolver: { blockList: [defaultConfig.resolver.blockList, ...GENERATED_DIRECTORIES] },
});
