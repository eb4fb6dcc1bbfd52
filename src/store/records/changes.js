import {RECORD_TYPES} from './recordTypes';
import {versionTable} from './versions';

/** Returns the change that inserts or replaces the record `data`. */
export function createSave(type, data, projectId) {
  const id = data[RECORD_TYPES[type].idField];
  const openingId = type === 'opening' ? id : (data.openingId ?? null);
  return {type, id, projectId, openingId, data};
}

const DESCENDANT_COLUMN_BY_TYPE = {project: 'projectId', opening: 'openingId'};

function listLiveVersions(store, type, id) {
  const column = DESCENDANT_COLUMN_BY_TYPE[type];
  return column
    ? versionTable.selectRecords(
        store,
        `WHERE ${column} = ? AND NOT isDeleted`,
        [id],
      )
    : versionTable.selectRecords(
        store,
        'WHERE id = ? AND type = ? AND NOT isDeleted',
        [id, type],
      );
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
  const versions = await listLiveVersions(store, type, id);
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
