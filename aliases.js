const path = require('path');

// Mirrored in jsconfig.json, which only editors read.
const SOURCE_DIRECTORIES = [
  'assets',
  'common',
  'components',
  'domain',
  'exports',
  'hooks',
  'imports',
  'jobs',
  'localization',
  'navigation',
  'services',
  'store',
  'sync',
  'theme',
];

module.exports = Object.fromEntries(
  SOURCE_DIRECTORIES.map(name => [name, path.join(__dirname, 'src', name)]),
);
