const aliases = require('./aliases');
const {dependencies} = require('./package.json');

const PRESET = 'module:@react-native/babel-preset';
const PRESET_OPTIONS = {
  // Modules import Babel's helpers, where otherwise each would hold a copy.
  enableBabelRuntime: dependencies['@babel/runtime'],
  // Keeps the class syntax that Hermes V1 runs itself.
  unstable_transformProfile: 'hermes-stable',
};

module.exports = {
  presets: [[PRESET, PRESET_OPTIONS]],
  plugins: [
    // zod 4 ships `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', {alias: aliases}],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Like Metro's inlineRequires: Jest compiles and evaluates a library's
      // module on first use, and most are never used.
      test: /node_modules/,
      // It binds setImmediate when evaluated, which must precede fake timers.
      exclude: /react-native-gesture-handler/,
      env: {
        test: {
          inputSourceMap: false,
          presets: [
            [
              PRESET,
              {...PRESET_OPTIONS, lazyImportExportTransform: () => true},
            ],
          ],
          plugins: [
            ['react-native-worklets/plugin', {disableSourceMaps: true}],
          ],
        },
      },
    },
  ],
};
