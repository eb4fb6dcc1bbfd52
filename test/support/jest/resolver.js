const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// Metro loads the source of these packages. In their CommonJS builds the
// worklets plugin does not recognise the gesture callbacks.
const SOURCE_PACKAGE = /^react-native-(gesture-handler|draggable-flatlist)/;

const preferSourceEntry = manifest => ({
  ...manifest,
  main: manifest['react-native'] ?? manifest.main,
});

module.exports = (request, options) =>
  resolveForReanimated(
    request,
    SOURCE_PACKAGE.test(request)
      ? {...options, packageFilter: preferSourceEntry}
      : options,
  );
