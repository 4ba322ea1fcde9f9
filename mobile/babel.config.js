const PRESET = 'module:@react-native/babel-preset';

/** Makes Jest compile for Hermes, as Metro does. */
function createTestOptions(presetOptions) {
  const options = { unstable_transformProfile: 'hermes-stable', ...presetOptions };
  return { test: { presets: [[PRESET, options]] } };
}

module.exports = {
  presets: [PRESET],
  // zod needs the first plugin. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  env: createTestOptions(),
  // A test file then loads only the modules of a library that it uses.
  overrides: [
    { test: /node_modules/, env: createTestOptions({ lazyImportExportTransform: () => true }) },
  ],
};
