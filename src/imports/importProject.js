import {LIMITS} from 'domain/limits';
import {truncateToLength} from 'domain/truncateToLength';
import {i18n} from 'localization/i18n';
import {addFiles} from 'store/files/addFiles';
import {getIdUsage} from 'store/records/getIdUsage';
import {createImportChanges} from './createImportChanges';
import {
  assignMediaPaths,
  listMediaPaths,
  listMediaRecords,
  writeMediaFiles,
} from './mediaFiles';
import {parseProjectJson} from './projectFile/parseProjectJson';
import {readProjectJson} from './projectFile/readProjectJson';
import {resolveMedia} from './projectFile/resolveMedia';
import {listRecordIds, replaceRecordIds} from './recordIds';

function createCopyName(name) {
  const formatName = stem => i18n.t('importSheet.copyName', {name: stem});
  const maxStemLength = LIMITS.projectNameLength - formatName('').length;
  return formatName(truncateToLength(name, maxStemLength));
}

function createCopy(store, contents) {
  const {project, openings} = replaceRecordIds(contents, store.createId);
  return {project: {...project, name: createCopyName(project.name)}, openings};
}

// Runs inside the write, so that a record that sync adds meanwhile is not overwritten.
async function createChangeSet(store, contents) {
  const idUsage = await getIdUsage(store, listRecordIds(contents));
  const savedContents =
    idUsage === 'existing' ? createCopy(store, contents) : contents;
  const {id, name} = savedContents.project;
  return {
    changes: createImportChanges(savedContents),
    result: {projectId: id, name},
  };
}

/**
 * Saves the project of `source` with its files, whole or not at all, and
 * resolves to `{projectId, name}`. If one of its ids is in use, it is saved as a copy.
 */
export async function importProject(store, job, source) {
  const json = await readProjectJson(job, source.jsonEntry);
  const contents = assignMediaPaths(
    store,
    resolveMedia(source, await parseProjectJson(job, json)),
  );
  const mediaRecords = listMediaRecords(contents);
  return addFiles(store, {
    paths: listMediaPaths(mediaRecords),
    async writeFiles() {
      await writeMediaFiles(job, mediaRecords);
      await job.yieldIfDue();
    },
    getChangeSet: () => createChangeSet(store, contents),
  });
}
