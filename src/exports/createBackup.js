import {createJobStage, mapWithProgress} from 'jobs/createJob';
import {listProjects} from 'store/projects/queries';
import {writeJson} from './data/writeJson';
import {createBackupDirectoryName, createBaseName} from './fileNames';
import {FORMATS} from './formats';
import {runExportJob} from './runExportJob';
import {buildSnapshot} from './snapshot/buildSnapshot';
import {listFileEntries, listUnavailableFiles} from './snapshot/listFiles';
import {createZipEntry, writeZipArchive} from './zip/writeZipArchive';

const BACKUP_NAME = 'Mullion backup';
const SNAPSHOT_PROGRESS = 0.2;

/** Writes a project's JSON, and resolves to its entries. The snapshot is not retained. */
async function prepareProject(store, job, projectId, index) {
  const snapshot = await buildSnapshot(store, projectId);
  const {name: projectName} = snapshot.project;
  const directory = createBackupDirectoryName(projectName, index);
  const path = `${job.temporaryDirectory}/${index}.json`;
  // A backup holds no logo, so its JSON must not name that entry.
  const company = {...snapshot.company, logo: null};
  await writeJson({snapshot: {...snapshot, company}, path, job});
  const entries = [
    await createZipEntry(job.services.fileSystem, 'project.json', path),
    ...listFileEntries(snapshot),
  ];
  return {
    entries: entries.map(entry => ({
      ...entry,
      name: `${directory}/${entry.name}`,
    })),
    unavailableFiles: listUnavailableFiles(snapshot).map(file => ({
      ...file,
      projectName,
    })),
  };
}

/**
 * Writes one ZIP with a directory for each project, and resolves to `{path,
 * mimeType, directory, unavailableFiles}`. `jobOptions` are those of runExportJob.
 */
export function createBackup(store, jobOptions) {
  return runExportJob(jobOptions, async job => {
    const projects = await mapWithProgress(
      createJobStage(job, 0, SNAPSHOT_PROGRESS),
      await listProjects(store),
      ({id}, index) => prepareProject(store, job, id, index),
    );
    const baseName = createBaseName(BACKUP_NAME, store.clock.getTime());
    const path = `${job.directory}/${baseName}.zip`;
    await writeZipArchive({
      entries: projects.flatMap(project => project.entries),
      path,
      job: createJobStage(job, SNAPSHOT_PROGRESS, 1),
    });
    return {
      path,
      mimeType: FORMATS.zip.mimeType,
      directory: job.directory,
      unavailableFiles: projects.flatMap(project => project.unavailableFiles),
    };
  });
}
