import JSZip from 'jszip';
import {createBackup} from 'exports/createBackup';
import {exportProject} from 'exports/exportProject';
import {createSurvey} from './support/createSurvey';
import {restoreSnapshot} from './support/device';
import {testEachFault} from './support/testEachFault';

let survey;
beforeAll(async () => {
  survey = await createSurvey();
});

const createServices = () => restoreSnapshot(survey.snapshot);

const readText = ({path}, {fileSystem}) => fileSystem.readFile(path, 'utf8');

async function listEntryNames({path}, {fileSystem}) {
  const archive = await JSZip.loadAsync(fileSystem.readBytes(path), {
    checkCRC32: true,
  });
  return Object.keys(archive.files);
}

// A photo that the resizer refuses is named in the report instead of shown.
async function readReport(file, services) {
  const html = services.pdfRenderer.renderedHtml.at(-1);
  return {
    content: await readText(file, services),
    mentionsPhoto: /data:image\/jpeg|W1: photo 1/.test(html),
  };
}

// The ZIP also runs the writers of the XLSX and the XML.
const READERS_BY_FORMAT = {
  pdf: readReport,
  json: readText,
  zip: listEntryNames,
};

for (const [format, readOutput] of Object.entries(READERS_BY_FORMAT)) {
  testEachFault(`${format} export`, {
    createServices,
    run: (store, services) =>
      exportProject(store, {projectId: survey.projectId, format, services}),
    readOutput,
  });
}

testEachFault('backup', {
  createServices,
  run: (store, services) => createBackup(store, {services}),
  readOutput: listEntryNames,
});
