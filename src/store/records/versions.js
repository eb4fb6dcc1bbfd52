import {defineTable} from '../defineTable';

export const versionTable = defineTable({
  name: 'recordVersions',
  keyColumns: ['id', 'type'],
  columns: ['projectId', 'openingId', 'updatedAt', 'deviceId'],
  booleanColumns: ['isDeleted', 'isPending'],
  jsonColumns: ['basedOn'],
});

export const getRecordKey = ({type, id}) => `${type}/${id}`;

/** Returns a Map from record key to stored version, for `records` that have one. */
export async function getVersions(store, records) {
  if (records.length === 0) {
    return new Map();
  }
  const ids = records.map(record => record.id);
  const versions = await versionTable.selectByColumn(store, 'id', ids);
  return new Map(versions.map(version => [getRecordKey(version), version]));
}

/**
 * Returns the version of a local edit. It is later than `previous` whatever the
 * clock says. `basedOn` maps each device to its last edit in the ancestry.
 */
export function createNextVersion(previous, {deviceId, time}) {
  if (!previous) {
    return {updatedAt: time, deviceId, basedOn: {}, isPending: true};
  }
  return {
    updatedAt: Math.max(time, previous.updatedAt + 1),
    deviceId,
    basedOn: {...previous.basedOn, [previous.deviceId]: previous.updatedAt},
    isPending: true,
  };
}
