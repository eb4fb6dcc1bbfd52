import {createHash} from 'node:crypto';
import {createRequire} from 'node:module';
import path from 'node:path';
import {transformSync} from '@babel/core';
import {transformWithOxc} from 'vite';

// Vite bundles its configuration, which breaks an import of CommonJS.
const {readThroughCache} = createRequire(import.meta.url)(
  '../readThroughCache.js',
);

// These packages publish JSX in .js files, or worklets that need compiling.
const UNTRANSPILED_PACKAGE =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|keyboard-controller|toast-message)\//;

// A worklet has the directive, or is a callback of an animation or a gesture.
const WORKLET_MARKER =
  /['"]worklet|react-native-(reanimated|worklets)|use(Animated|Derived|Frame)|Gesture\./;

const BABEL_OPTIONS = {
  babelrc: false,
  configFile: false,
  inputSourceMap: false,
  sourceMaps: true,
  presets: [['@babel/preset-react', {runtime: 'automatic'}]],
  plugins: [
    [
      'react-native-worklets/plugin',
      {disableSourceMaps: true, omitNativeOnlyData: true},
    ],
  ],
};

const OXC_OPTIONS = {lang: 'jsx', jsx: {runtime: 'automatic'}};

function needsCompiling(filename) {
  return filename.includes('/node_modules/')
    ? filename.endsWith('.js') && UNTRANSPILED_PACKAGE.test(filename)
    : path.isAbsolute(filename) && /\.(js|svg)$/.test(filename);
}

/** Compiles JSX and worklets. Only worklets need Babel, which is slow and cached. */
export function createBabelPlugin({projectDirectory}) {
  const cacheDirectory = path.join(
    projectDirectory,
    'node_modules/.cache/preview-babel',
  );

  function compileWithBabel(source, filename) {
    const hash = createHash('sha256')
      .update(JSON.stringify([BABEL_OPTIONS, filename, source]))
      .digest('hex');
    return readThroughCache(path.join(cacheDirectory, `${hash}.json`), () => {
      const options = {...BABEL_OPTIONS, filename, cwd: projectDirectory};
      const {code, map} = transformSync(source, options);
      return {code, map};
    });
  }

  return {
    name: 'mullion:babel',
    enforce: 'pre',
    async transform(source, id) {
      const [filename] = id.split('?');
      if (!needsCompiling(filename)) {
        return null;
      }
      const {code, map} = WORKLET_MARKER.test(source)
        ? compileWithBabel(source, filename)
        : await transformWithOxc(source, filename, OXC_OPTIONS);
      return {code, map, moduleType: 'js'};
    },
  };
}
