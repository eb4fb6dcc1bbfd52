import {createClearDownloadsStatement} from 'store/sync/pendingDownloads';
import {RECORD_TYPES} from './recordTypes';
import {
  createNextVersion,
  getRecordKey,
  getVersions,
  versionTable,
} from './versions';

function createDeleteStatements({type, id}) {
  const {createDeleteStatement, fileFields} = RECORD_TYPES[type];
  return fileFields.length > 0
    ? [createDeleteStatement(id), createClearDownloadsStatement(id)]
    : [createDeleteStatement(id)];
}

/**
 * Returns the statements that apply `changes` and store their versions. A
 * change without a `version` is a local edit, and is stamped here.
 */
export async function createChangeStatements(store, changes) {
  const previousVersions = await getVersions(store, changes);
  const stamp = {deviceId: store.deviceId, time: store.clock.getTime()};
  return changes.flatMap(({version: givenVersion, data, ...keys}) => {
    const previous = previousVersions.get(getRecordKey(keys));
    const isDeleted = !data;
    const version =
      givenVersion ?? createNextVersion(previous, {...stamp, isDeleted});
    const {updatedAt} = version;
    const maxUpdatedAt = Math.max(updatedAt, previous?.maxUpdatedAt ?? 0);
    const dataStatements = isDeleted
      ? createDeleteStatements(keys)
      : RECORD_TYPES[keys.type].createSaveStatements({...data, updatedAt});
    return [
      ...dataStatements,
      versionTable.createUpsert({...version, ...keys, maxUpdatedAt, isDeleted}),
    ];
  });
}
