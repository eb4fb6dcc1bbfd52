import {createIdGenerator} from 'store/createIdGenerator';
import {createPhotoPaths} from 'store/files/paths';
import {createSave} from 'store/records/changes';
import {getParent} from 'store/records/listAncestors';
import {createRecord, loadRecords} from 'store/records/loadRecords';
import {
  createNextVersion,
  getRecordKey,
  getVersions,
  listSubtreeVersions,
  versionTable,
} from 'store/records/versions';
import {RECORD_FORMAT} from 'sync/recordFormat';
import {encodeBase64} from '../encoding';

const DEVICE_ID = 'remote-device';

/**
 * Writes to the fake cloud what a second device would. Each action applies to
 * the most recently edited record of its type in the app's `database`.
 */
export function createRemoteDevice({database, clock, syncStore}) {
  const createVersion = (previous, isDeleted = false) =>
    createNextVersion(previous, {
      deviceId: DEVICE_ID,
      time: clock.getTime(),
      isDeleted,
    });

  async function pushRecord(record) {
    const parent = getParent(record);
    const parentVersions = await getVersions(database, parent ? [parent] : []);
    syncStore.getCloud().addRecord(DEVICE_ID, {
      format: RECORD_FORMAT,
      parentGeneration: parent
        ? parentVersions.get(getRecordKey(parent)).generation
        : 0,
      descendants: [],
      ...record,
    });
  }

  async function getLatestRecord(type) {
    const [row] = await versionTable.selectRecords(
      database,
      `WHERE type = ? AND NOT isDeleted
       ORDER BY updatedAt DESC, rowid LIMIT 1`,
      [type],
    );
    if (!row) {
      throw new Error(`The app has no record of the type ${type}`);
    }
    const [record] = await loadRecords(database, [row]);
    return {row, record};
  }

  /** Pushes a newer version that is not based on the app's. */
  async function pushConcurrentEdit(type, getValues) {
    const {row, record} = await getLatestRecord(type);
    const version = {...createVersion(row), basedOn: {}};
    await pushRecord({
      ...record,
      version,
      data: {...record.data, ...getValues(record.data)},
    });
  }

  return {
    injectReadingConflict: () =>
      pushConcurrentEdit('opening', ({wTop, hLeft}) => ({
        wTop: (wTop ?? 1200) + 12,
        hLeft: (hLeft ?? 1500) + 8,
      })),

    injectSetConflict: () =>
      pushConcurrentEdit('windowSet', ({elements}) => ({
        elements: elements.map(element => ({
          ...element,
          width: element.width + 15,
        })),
      })),

    /** Deletes the latest opening's project, having seen that opening or not. */
    async deleteProject({isOpeningSeen}) {
      const {row: opening} = await getLatestRecord('opening');
      const rows = await listSubtreeVersions(database, {
        type: 'project',
        id: opening.projectId,
      });
      const tombstones = rows
        .filter(row => isOpeningSeen || row.openingId !== opening.id)
        .map(row => createRecord({...row, ...createVersion(row, true)}, null));
      await pushRecord({
        ...tombstones.find(({type}) => type === 'project'),
        descendants: tombstones.filter(({type}) => type !== 'project'),
      });
    },

    /** Pushes a photo's record, and resolves to the function that delivers its files. */
    async addPhoto({width, height, bytes, thumbnailBytes = bytes}) {
      const {row} = await getLatestRecord('opening');
      const id = (await createIdGenerator(database))();
      const paths = createPhotoPaths(id);
      const data = {
        ...paths,
        id,
        openingId: row.id,
        width,
        height,
        createdAt: clock.getTime(),
      };
      const record = {
        ...createSave('photo', data, row.projectId),
        version: createVersion(),
      };
      await pushRecord(record);
      const addFile = (path, content) =>
        syncStore
          .getCloud()
          .addFile(DEVICE_ID, {...record, path}, encodeBase64(content));
      return function deliverFiles() {
        addFile(paths.thumbnailPath, thumbnailBytes);
        addFile(paths.filePath, bytes);
      };
    },

    /** Pushes one corrupt record and one from a newer format. */
    async injectUnreadableRecords() {
      const createId = await createIdGenerator(database);
      for (const format of [RECORD_FORMAT, RECORD_FORMAT + 1]) {
        await pushRecord({
          format,
          type: 'project',
          id: createId(),
          version: createVersion(),
          data: {},
        });
      }
    },
  };
}
