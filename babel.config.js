const aliases = require('./aliases');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 ships `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', {alias: aliases}],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
