import {createNameBasedId} from 'domain/createNameBasedId';
import {RECORD_TYPES} from 'store/records/recordTypes';
import {markPending} from './versionOrder';

const replaceBaseName = (path, name) => path.replace(/[^/]+(?=\.\w+$)/, name);

function copyData({type, data}, keys, mapId) {
  const {idField, fileFields} = RECORD_TYPES[type];
  const copy = {...data, [idField]: keys.id};
  for (const field of ['projectId', 'openingId'].filter(name => name in data)) {
    copy[field] = keys[field];
  }
  for (const field of fileFields) {
    copy[field] = replaceBaseName(data[field], keys.id);
  }
  if (type === 'openingOrder') {
    copy.openingIds = data.openingIds.map(mapId);
  }
  if (type === 'windowSet') {
    copy.id = mapId(data.id);
    copy.elements = data.elements.map(element => ({
      ...element,
      id: mapId(element.id),
    }));
  }
  return copy;
}

// Device ids are mapped too. Otherwise a device's edit of the copy would count
// as a descendant of its own earlier edit of the original.
function copyVersion(version, mapId) {
  const basedOn = Object.entries(version.basedOn).map(([deviceId, time]) => [
    mapId(deviceId),
    time,
  ]);
  return {
    ...version,
    deviceId: mapId(version.deviceId),
    basedOn: Object.fromEntries(basedOn),
  };
}

/**
 * Returns a pending copy of `records`, which are a root and then its
 * descendants. The new ids derive from the old ones and the versions are kept,
 * so copies that several devices make merge into one.
 */
export function copyRecords(records) {
  const [root] = records;
  const mapId = id =>
    createNameBasedId(`${root.id}/${root.version.generation}/${id}`);
  const isProject = root.type === 'project';
  const isContainer = isProject || root.type === 'opening';

  return records.map(record => {
    const {type, id, projectId, openingId} = record;
    const keys = {
      type,
      id: mapId(id),
      projectId: isProject ? mapId(projectId) : projectId,
      openingId: isContainer && openingId ? mapId(openingId) : openingId,
    };
    const data = copyData(record, keys, mapId);
    if (isContainer && record === root) {
      data.isRecovered = true;
    }
    return markPending({
      ...keys,
      version: copyVersion(record.version, mapId),
      data,
    });
  });
}
