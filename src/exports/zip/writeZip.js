import {createJobStage} from 'jobs/createJob';
import {writeJson} from '../data/writeJson';
import {writeXml} from '../data/writeXml';
import {createBaseName} from '../fileNames';
import {writePdf} from '../pdf/writePdf';
import {listFileEntries, toZipEntry} from '../snapshot/listFiles';
import {writeXlsx} from '../xlsx/writeXlsx';
import {createZipEntry, writeZipArchive} from './writeZipArchive';
import {assertZipFits} from './zipLimits';

// `progress` is the range of the job's progress that the document takes.
const DOCUMENTS = [
  {extension: 'pdf', writeFile: writePdf, progress: [0, 0.4]},
  {extension: 'xlsx', writeFile: writeXlsx, progress: [0.4, 0.5]},
  {extension: 'json', writeFile: writeJson, progress: [0.5, 0.52]},
  {extension: 'xml', writeFile: writeXml, progress: [0.52, 0.55]},
];
const ARCHIVE_PROGRESS = [0.55, 1];

async function writeDocuments(snapshot, job) {
  const baseName = createBaseName(snapshot.project.name, snapshot.exportedAt);
  const entries = [];
  for (const {extension, writeFile, progress} of DOCUMENTS) {
    const name = `${baseName}.${extension}`;
    const path = `${job.temporaryDirectory}/${name}`;
    await job.yieldIfDue();
    await writeFile({snapshot, path, job: createJobStage(job, ...progress)});
    entries.push(await createZipEntry(job.services.fileSystem, name, path));
  }
  return entries;
}

export async function writeZip({snapshot, path, job}) {
  const {logo} = snapshot.company;
  const fileEntries = [
    ...listFileEntries(snapshot),
    ...(logo ? [toZipEntry(logo)] : []),
  ];
  // Also checked here, so that a refusal does not wait for the documents.
  await assertZipFits(job.services.fileSystem, fileEntries);
  await writeZipArchive({
    entries: [...(await writeDocuments(snapshot, job)), ...fileEntries],
    path,
    job: createJobStage(job, ...ARCHIVE_PROGRESS),
  });
}
