import {RECORD_TYPES} from './recordTypes';
import {listSubtreeVersions} from './versions';

/** Returns the change that inserts or replaces the record `data`. */
export function createSave(type, data, projectId) {
  const id = data[RECORD_TYPES[type].idField];
  const openingId = type === 'opening' ? id : (data.openingId ?? null);
  return {type, id, projectId, openingId, data};
}

async function listFilePaths(store, versions, type) {
  const {listRecords, getFilePaths} = RECORD_TYPES[type];
  const ids = versions
    .filter(version => version.type === type)
    .map(version => version.id);
  return (await listRecords(store, ids)).flatMap(getFilePaths);
}

/** Returns the change set that deletes a record, its descendants and their files. */
export async function createDeletion(store, type, id) {
  const versions = (await listSubtreeVersions(store, {type, id})).filter(
    version => !version.isDeleted,
  );
  return {
    changes: versions.map(version => ({
      type: version.type,
      id: version.id,
      projectId: version.projectId,
      openingId: version.openingId,
      data: null,
    })),
    removedFiles: [
      ...(await listFilePaths(store, versions, 'photo')),
      ...(await listFilePaths(store, versions, 'attachment')),
    ],
  };
}
