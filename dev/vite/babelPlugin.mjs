import {createHash, randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {transformAsync} from '@babel/core';

// These packages publish JSX in .js files, or worklets that need compiling.
const UNTRANSPILED_PACKAGE =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|keyboard-controller|toast-message)\//;

const BABEL_OPTIONS = {
  babelrc: false,
  configFile: false,
  sourceMaps: true,
  presets: [['@babel/preset-react', {runtime: 'automatic'}]],
  plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
};

function needsBabel(filename) {
  return filename.includes('/node_modules/')
    ? filename.endsWith('.js') && UNTRANSPILED_PACKAGE.test(filename)
    : path.isAbsolute(filename) && /\.(js|svg)$/.test(filename);
}

const readCacheEntry = entryPath =>
  fs.readFile(entryPath, 'utf8').then(JSON.parse, () => null);

// Servers share the cache, so an entry appears under its name only when whole.
async function writeCacheEntry(entryPath, entry) {
  const temporaryPath = `${entryPath}.${randomUUID()}`;
  await fs.mkdir(path.dirname(entryPath), {recursive: true});
  await fs.writeFile(temporaryPath, JSON.stringify(entry));
  await fs.rename(temporaryPath, entryPath);
}

/** Compiles JSX and worklets, with results cached on disk by content hash. */
export function createBabelPlugin({projectDirectory}) {
  const cacheDirectory = path.join(
    projectDirectory,
    'node_modules/.cache/preview-babel',
  );

  return {
    name: 'mullion:babel',
    enforce: 'pre',
    async transform(source, id) {
      const [filename] = id.split('?');
      if (!needsBabel(filename)) {
        return null;
      }
      const hash = createHash('sha256')
        .update(JSON.stringify([BABEL_OPTIONS, filename, source]))
        .digest('hex');
      const entryPath = path.join(cacheDirectory, `${hash}.json`);
      let entry = await readCacheEntry(entryPath);
      if (!entry) {
        const options = {...BABEL_OPTIONS, filename, cwd: projectDirectory};
        const {code, map} = await transformAsync(source, options);
        entry = {code, map};
        await writeCacheEntry(entryPath, entry);
      }
      return {...entry, moduleType: 'js'};
    },
  };
}
