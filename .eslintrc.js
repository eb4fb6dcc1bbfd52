// The layers that each directory of src/ must not import.
const UI_LAYERS = ['common', 'components', 'hooks', 'navigation'];
const FEATURE_LAYERS = ['exports', 'imports', 'sync'];
const FORBIDDEN_LAYERS = {
  domain: [
    ...UI_LAYERS,
    ...FEATURE_LAYERS,
    'jobs',
    'store',
    'localization',
    'theme',
  ],
  jobs: [...UI_LAYERS, ...FEATURE_LAYERS, 'store'],
  store: [...UI_LAYERS, ...FEATURE_LAYERS],
  exports: UI_LAYERS,
  imports: UI_LAYERS,
  sync: UI_LAYERS,
  common: ['components'],
  hooks: ['components'],
};
const LAYERS_WITHOUT_REACT = ['domain', 'jobs', 'store', ...FEATURE_LAYERS];

const NATIVE_ONLY_PACKAGES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/*',
  '@sayem314/react-native-keep-awake',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-image-viewing',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_MISSING_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'structuredClone',
];
const HERMES_MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Uint8Array', property: 'fromBase64'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
];
const NETWORK_GLOBALS = ['EventSource', 'WebSocket', 'XMLHttpRequest', 'fetch'];
const DOM_GLOBALS = ['document', 'localStorage', 'navigator', 'window'];

const RESTRICTED_GLOBALS = [
  ...HERMES_MISSING_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
  ...NETWORK_GLOBALS.map(name => ({name, message: 'The app is offline.'})),
  ...DOM_GLOBALS.map(name => ({name, message: 'A phone has no DOM.'})),
];

const developmentPattern = {
  group: ['**/dev/*', '**/test/*', 'react-dom', 'react-native-web'],
  message: 'The app must not import development code.',
};

const translationHookPath = {
  name: 'react-i18next',
  importNames: ['useTranslation'],
  message: 'Use hooks/useTranslation, which shares one subscription.',
};

// A leading slash anchors a pattern, so it matches the alias only.
const toLayerPatterns = layer => [`/${layer}/*`, `../**/${layer}/*`];

function restrictImports({
  layers = [],
  isReactForbidden = false,
  isTranslationHookAllowed = false,
} = {}) {
  const patterns = [
    developmentPattern,
    {
      group: [...NATIVE_ONLY_PACKAGES, ...toLayerPatterns('services')],
      message: 'Use the services object that App receives.',
    },
    layers.length > 0 && {
      group: layers.flatMap(toLayerPatterns),
      message: 'Imports point one way: screens, features, store, domain.',
    },
    isReactForbidden && {
      group: ['/react', '/react-*'],
      message: 'This layer must not depend on React.',
    },
  ];
  const paths = [
    {
      name: 'exceljs',
      message: 'Its default entry replaces the global Promise on Hermes.',
    },
    {
      name: 'react-native',
      importNames: ['Alert', 'Vibration'],
      message: 'Use the dialog component or the haptics service.',
    },
    !isTranslationHookAllowed && translationHookPath,
  ];
  return [
    'error',
    {paths: paths.filter(Boolean), patterns: patterns.filter(Boolean)},
  ];
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'build/', 'coverage/', 'ios/'],
  env: {es2022: true},
  globals: {
    TextEncoder: 'readonly',
    atob: 'readonly',
    btoa: 'readonly',
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['*.config.js', '{bench,dev,scripts,test}/**'],
      env: {browser: true, node: true},
    },
    {
      files: ['test/**'],
      excludedFiles: 'test/acceptance/**',
      env: {jest: true},
    },
    {
      // Playwright's `test`, `expect` and `use` are neither Jest's nor React's.
      files: ['test/acceptance/**'],
      rules: {
        'jest/valid-expect': 'off',
        'react-hooks/rules-of-hooks': 'off',
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-console': ['error', {allow: ['error', 'warn']}],
        'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
        'no-restricted-imports': restrictImports(),
        'no-restricted-properties': [
          'error',
          ...HERMES_MISSING_PROPERTIES.map(restriction => ({
            ...restriction,
            message: HERMES_MESSAGE,
          })),
          ...RESTRICTED_GLOBALS.flatMap(({name, message}) => [
            {object: 'global', property: name, message},
            {object: 'globalThis', property: name, message},
          ]),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "BinaryExpression[left.property.name='OS'][right.value='web']",
            message: 'Browser-only code belongs in dev/.',
          },
        ],
      },
    },
    ...Object.entries(FORBIDDEN_LAYERS).map(([layer, layers]) => ({
      files: [`src/${layer}/**`],
      rules: {
        'no-restricted-imports': restrictImports({
          layers,
          isReactForbidden: LAYERS_WITHOUT_REACT.includes(layer),
        }),
      },
    })),
    {
      files: ['src/components/Startup/TranslationProvider.js'],
      rules: {
        'no-restricted-imports': restrictImports({
          isTranslationHookAllowed: true,
        }),
      },
    },
    {
      files: ['index.js', 'src/services/**'],
      excludedFiles: 'dev/**',
      rules: {
        'no-restricted-imports': [
          'error',
          {paths: [translationHookPath], patterns: [developmentPattern]},
        ],
      },
    },
  ],
};
