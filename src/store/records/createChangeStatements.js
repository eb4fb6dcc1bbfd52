import {RECORD_TYPES} from './recordTypes';
import {
  createNextVersion,
  getRecordKey,
  getVersions,
  versionTable,
} from './versions';

/**
 * Returns the statements that apply `changes` and store their versions. A
 * change without a `version` is a local edit, and is stamped here.
 */
export async function createChangeStatements(store, changes) {
  const previousVersions = await getVersions(store, changes);
  const stamp = {deviceId: store.deviceId, time: store.clock.getTime()};
  return changes.flatMap(({version: givenVersion, data, ...keys}) => {
    const version =
      givenVersion ??
      createNextVersion(previousVersions.get(getRecordKey(keys)), stamp);
    const recordType = RECORD_TYPES[keys.type];
    const dataStatements = data
      ? recordType.createSaveStatements({...data, updatedAt: version.updatedAt})
      : [recordType.createDeleteStatement(keys.id)];
    return [
      ...dataStatements,
      versionTable.createUpsert({...version, ...keys, isDeleted: !data}),
    ];
  });
}
