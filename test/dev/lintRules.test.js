import {ESLint} from 'eslint';
import projectConfig from '../../.eslintrc';

const TRANSLATION_IMPORT = "import {useTranslation} from 'react-i18next';";

// The restrictions are the project's own. The shared configuration that it
// extends would load Babel, TypeScript and every plugin.
const eslint = new ESLint({
  useEslintrc: false,
  baseConfig: {
    ...projectConfig,
    extends: [],
    parserOptions: {sourceType: 'module'},
  },
});

async function findRestrictions(filePath, source) {
  const [{messages}] = await eslint.lintText(source, {filePath});
  return messages.filter(({ruleId}) => ruleId?.startsWith('no-restricted-'));
}

test.each([
  ['src/domain/a.js', "import 'store/openStore';"],
  ['src/domain/a.js', "import '../store/openStore';"],
  ['src/domain/a.js', "import 'react';"],
  ['src/domain/a.js', "import 'jobs/createJob';"],
  ['src/jobs/a.js', "import 'exports/runExportJob';"],
  ['src/store/a.js', "import 'exports/buildSnapshot';"],
  ['src/exports/a.js', "import 'components/Settings/Settings';"],
  ['src/exports/a.js', "import 'exceljs';"],
  ['src/components/A/A.js', "import 'react-native-share';"],
  ['src/components/A/A.js', "import 'services/createNativeServices';"],
  ['src/services/a.js', "import '../../dev/fakes/encoding';"],
  ['src/components/A/A.js', TRANSLATION_IMPORT],
  ['src/common/A/A.js', TRANSLATION_IMPORT],
  ['src/services/a.js', TRANSLATION_IMPORT],
  ['src/services/a.js', "fetch('/');"],
  ['src/sync/a.js', 'new XMLHttpRequest().abort();'],
  ['src/sync/a.js', 'new global.WebSocket().close();'],
  ['src/exports/a.js', 'Buffer.alloc(1);'],
  ['src/domain/a.js', '[].toSorted();'],
])('%s must not hold: %s', async (filePath, source) => {
  expect(await findRestrictions(filePath, source)).toHaveLength(1);
});

test.each([
  ['src/sync/a.js', "import 'store/sync/queries';"],
  ['src/store/records/a.js', "import 'store/sync/queries';"],
  ['src/services/a.js', "import 'react-native-share';"],
  ['src/components/Startup/TranslationProvider.js', TRANSLATION_IMPORT],
])('%s may hold: %s', async (filePath, source) => {
  expect(await findRestrictions(filePath, source)).toEqual([]);
});
