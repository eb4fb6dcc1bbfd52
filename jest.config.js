const reactNativePreset = require('@react-native/jest-preset/jest-preset');

const SCREEN_TEST_PATHS = [
  '<rootDir>/test/(common|components|hooks|navigation|services|theme)/',
  '<rootDir>/test/App',
];

// These packages publish ES modules, Flow or JSX.
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus',
  '@gorhom',
  '@bam.tech',
  '@dr.pogodin',
  '@sayem314',
  'react-error-boundary',
  'nanoid',
  'standard-navigation',
  'unzipit',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transform: {
    '\\.(js|jsx|ts|tsx)$': '<rootDir>/test/support/jest/transformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

// Without React Native's preset, so these tests start quickly.
const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testEnvironment: 'node',
  testRegex: '\\.test\\.js$',
  testPathIgnorePatterns: SCREEN_TEST_PATHS,
};

const createScreenProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {...reactNativePreset.haste, defaultPlatform: platform},
  resolver: '<rootDir>/test/support/jest/resolver.js',
  testRegex: SCREEN_TEST_PATHS.map(
    prefix => `${prefix.replace('<rootDir>', '')}.*\\.test\\.js$`,
  ),
  moduleNameMapper: {'\\.svg$': '<rootDir>/test/support/jest/SvgStub.js'},
  setupFiles: ['<rootDir>/test/support/jest/setUpScreens.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/configureScreenTests.js'],
});

module.exports = {
  projects: [
    logicProject,
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
  testSequencer: '<rootDir>/test/support/jest/Sequencer.js',
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  // With a cold cache, a file's first test also compiles the libraries it uses.
  testTimeout: 180_000,
};
