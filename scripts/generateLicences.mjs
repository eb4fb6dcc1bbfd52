// Writes the data of the Licences screen. Run it after changing `dependencies`.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_PATH = 'src/assets/licences.json';
const LICENCE_FILE_PATTERN = /^licen[cs]e/i;

function readText(...segments) {
  return readFileSync(path.join(ROOT_DIRECTORY, ...segments), 'utf8');
}

// Drops rulers and joins hard-wrapped lines, so that the text reflows on a phone.
function readLicenceText(...segments) {
  return readText(...segments)
    .replace(/^[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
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
    text: fileName ? readLicenceText(directory, fileName) : null,
  };
}

const {dependencies} = JSON.parse(readText('package.json'));
const licences = [
  {
    name: 'Poppins',
    licence: 'OFL-1.1',
    text: readLicenceText('src/assets/fonts/OFL.txt'),
  },
  {
    name: 'Lucide',
    licence: 'ISC',
    text: readLicenceText('src/assets/icons/LICENSE'),
  },
  ...Object.keys(dependencies).map(readPackageLicence),
];

writeFileSync(
  path.join(ROOT_DIRECTORY, OUTPUT_PATH),
  `${JSON.stringify(licences, null, 2)}\n`,
);
