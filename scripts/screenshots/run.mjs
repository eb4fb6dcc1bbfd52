// Writes contact sheets of the preview. Options narrow the run, and may repeat:
//   npm run screenshots -- --variant small --tour openingEditor
import path from 'node:path';
import {parseArgs} from 'node:util';
import pLimit from 'p-limit';
import {startPreview} from '../../dev/automation/startPreview.mjs';
import {captureTour} from './captureTour.mjs';
import {TOURS} from './tours.mjs';
import {VARIANTS} from './variants.mjs';
import {writeContactSheets} from './writeContactSheets.mjs';

const CONCURRENCY = 3;

const {values: options} = parseArgs({
  options: {
    variant: {type: 'string', multiple: true, default: Object.keys(VARIANTS)},
    tour: {type: 'string', multiple: true},
    output: {type: 'string', default: 'build/screenshots'},
  },
});

function assertKnownNames(optionName, table) {
  if (options[optionName]?.some(name => !Object.hasOwn(table, name))) {
    const names = Object.keys(table).join(', ');
    throw new Error(`--${optionName} must be one of ${names}`);
  }
}

function listTourNames(variantName) {
  const defaults = variantName === 'phone' ? Object.keys(TOURS) : ['screens'];
  return options.tour ?? defaults;
}

async function writeTour(preview, variantName, tourName) {
  const variant = VARIANTS[variantName];
  const captures = await captureTour(preview, TOURS[tourName], variant);
  const {page} = await preview.openApp();
  await page.goto('about:blank');
  const paths = await writeContactSheets(page, {
    captures,
    width: variant.device.width,
    pathPrefix: path.join(options.output, `${variantName}-${tourName}`),
  });
  await page.close();
  console.log(paths.join('\n'));

  const {name, error} = captures.at(-1);
  if (error) {
    console.error(`${variantName}, ${tourName}, "${name}": ${error.message}`);
    process.exitCode = 1;
  }
}

assertKnownNames('variant', VARIANTS);
assertKnownNames('tour', TOURS);

const limit = pLimit(CONCURRENCY);
const preview = await startPreview();
try {
  await Promise.all(
    options.variant.flatMap(variantName =>
      listTourNames(variantName).map(tourName =>
        limit(() => writeTour(preview, variantName, tourName)),
      ),
    ),
  );
} finally {
  await preview.close();
}
