import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {createBabelPlugin} from './vite/babelPlugin.mjs';
import {createPrintPlugin} from './vite/printPlugin.mjs';
import {createSvgPlugin} from './vite/svgPlugin.mjs';

// Vite bundles its configuration, which breaks an import of CommonJS.
const aliases = createRequire(import.meta.url)('../aliases.js');
const projectDirectory = fileURLToPath(new URL('..', import.meta.url));
const port = Number(process.env.PORT || 5173);
const address = {host: '127.0.0.1', port, strictPort: true};

// UI libraries ship their browser implementations as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

// A dependency that Vite discovers late, through import(), reloads the page.
const LAZY_DEPENDENCIES = [
  'exceljs/dist/exceljs.bare.min.js',
  'fast-xml-parser',
  'jszip',
  'react/jsx-runtime',
];

export default defineConfig(({mode}) => ({
  root: path.join(projectDirectory, 'dev'),
  // One directory per port lets several servers run from one checkout.
  cacheDir: path.join(projectDirectory, `node_modules/.cache/vite-${port}`),
  plugins: [
    createSvgPlugin(),
    createBabelPlugin({projectDirectory}),
    createPrintPlugin(),
  ],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      ...Object.entries(aliases).map(([name, directory]) => ({
        find: new RegExp(`^${name}/`),
        replacement: `${directory}/`,
      })),
    ],
  },
  optimizeDeps: {
    include: LAZY_DEPENDENCIES,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      resolve: {extensions: EXTENSIONS},
      plugins: [createBabelPlugin({projectDirectory})],
    },
  },
  server: address,
  preview: address,
  build: {
    outDir: path.join(projectDirectory, `build/preview-${port}`),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 5000,
    // "use client" directives concern server rendering only.
    rolldownOptions: {
      checks: {moduleLevelDirective: false, bundlerTimings: false},
    },
  },
}));
