const path = require('node:path');
const {
  default: createCacheKeyFunction,
} = require('@jest/create-cache-key-function');
const {createTransformer} = require('babel-jest');
const {readThroughCache} = require('../../../dev/readThroughCache');

const PLUGIN_PATH = require.resolve('./transformDynamicImport');

const babelTransformer = createTransformer({plugins: [PLUGIN_PATH]});

// Babel's output depends on these, and not on the Jest project.
const getCacheKey = createCacheKeyFunction(
  [
    __filename,
    PLUGIN_PATH,
    require.resolve('../../../aliases.js'),
    require.resolve('../../../babel.config.js'),
    require.resolve('../../../package-lock.json'),
  ],
  [__dirname],
);

// babel-jest with one cache for all projects. Jest keeps a cache per project.
module.exports = {
  canInstrument: babelTransformer.canInstrument,
  getCacheKey,

  process(source, filePath, options) {
    const compile = () => babelTransformer.process(source, filePath, options);
    const {cache: isCacheEnabled, cacheDirectory} = options.config;
    if (!isCacheEnabled) {
      return compile();
    }
    const key = getCacheKey(source, filePath, options);
    return readThroughCache(path.join(cacheDirectory, 'babel', key), compile);
  },
};
