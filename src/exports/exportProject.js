import {createBaseName} from './fileNames';
import {FORMATS} from './formats';
import {runExportJob} from './runExportJob';
import {buildSnapshot} from './snapshot/buildSnapshot';

/**
 * Writes the project in `format`, a key of FORMATS, and resolves to `{path,
 * mimeType, directory, contentRevision}`. `jobOptions` are those of runExportJob.
 */
export function exportProject(store, {projectId, format, ...jobOptions}) {
  return runExportJob(jobOptions, async job => {
    const {mimeType, loadWriter} = FORMATS[format];
    const snapshot = await buildSnapshot(store, projectId);
    const baseName = createBaseName(snapshot.project.name, snapshot.exportedAt);
    const path = `${job.directory}/${baseName}.${format}`;
    const writeFile = await loadWriter();
    await job.yieldIfDue();
    await writeFile({snapshot, path, job});
    job.reportProgress(1);
    return {
      path,
      mimeType,
      directory: job.directory,
      contentRevision: snapshot.contentRevision,
    };
  });
}
