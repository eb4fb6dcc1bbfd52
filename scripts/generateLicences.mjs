// Writes the data of the Licences screen. Run it after changing `dependencies`.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_PATH = 'src/assets/licences.json';
const LICENCE_FILE_PATTERN = /^licen[cs]e/i;
// JSZip offers MIT or GPL. The app uses it under MIT.
const GPL_ALTERNATIVE_PATTERN = /^GPL version 3$[^]*/m;

function readText(...segments) {
  return readFileSync(path.join(ROOT_DIRECTORY, ...segments), 'utf8');
}

// Drops rulers and joins hard-wrapped lines, so that the text reflows on a phone.
// Hermes stores equal strings once, so shared paragraphs add nothing to the app.
function readParagraphs(...segments) {
  return readText(...segments)
    .replace(GPL_ALTERNATIVE_PATTERN, '')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '));
}

function readPackageLicence(name) {
  const directory = path.join('node_modules', name);
  const {license} = JSON.parse(readText(directory, 'package.json'));
  const fileName = readdirSync(path.join(ROOT_DIRECTORY, directory)).find(
    entry => LICENCE_FILE_PATTERN.test(entry),
  );
  return {
    name,
    licence: license,
    paragraphs: fileName ? readParagraphs(directory, fileName) : null,
  };
}

const {dependencies} = JSON.parse(readText('package.json'));
const licences = [
  {
    name: 'Poppins',
    licence: 'OFL-1.1',
    paragraphs: readParagraphs('src/assets/fonts/OFL.txt'),
  },
  {
    name: 'Lucide',
    licence: 'ISC',
    paragraphs: readParagraphs('src/assets/icons/LICENSE'),
  },
  ...Object.keys(dependencies).map(readPackageLicence),
];

writeFileSync(
  path.join(ROOT_DIRECTORY, OUTPUT_PATH),
  `${JSON.stringify(licences, null, 2)}\n`,
);
