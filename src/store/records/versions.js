import {defineTable} from '../defineTable';

export const versionTable = defineTable({
  name: 'recordVersions',
  keyColumns: ['id', 'type'],
  columns: [
    'projectId',
    'openingId',
    'generation',
    'updatedAt',
    'deviceId',
    'maxUpdatedAt',
  ],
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
 * Returns the version of a local edit. It is later than every version of the
 * record that this device has held, whatever the clock says. `basedOn` maps each
 * device to its last edit in the ancestry. `generation` counts the deletions and
 * re-creations, so it is odd for a tombstone.
 */
export function createNextVersion(previous, {deviceId, time, isDeleted}) {
  if (!previous) {
    const generation = isDeleted ? 1 : 0;
    return {
      generation,
      updatedAt: time,
      deviceId,
      basedOn: {},
      isPending: true,
    };
  }
  return {
    generation:
      previous.generation + (previous.isDeleted === isDeleted ? 0 : 1),
    updatedAt: Math.max(time, previous.maxUpdatedAt + 1),
    deviceId,
    basedOn: {...previous.basedOn, [previous.deviceId]: previous.updatedAt},
    isPending: true,
  };
}

/** Returns the version rows of a record and its descendants, deleted or not. */
export function listSubtreeVersions(store, {type, id}) {
  const column = {project: 'projectId', opening: 'openingId'}[type];
  return column
    ? versionTable.selectRecords(store, `WHERE ${column} = ?`, [id])
    : versionTable.selectRecords(store, 'WHERE id = ? AND type = ?', [
        id,
        type,
      ]);
}
