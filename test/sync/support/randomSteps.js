import {READING_FIELDS} from 'domain/readingFields';
import {reorderOpenings} from 'store/openingOrders/commands';
import {updateOpening} from 'store/openings/commands';
import {updateProject} from 'store/projects/commands';
import {createDeletion, createSave} from 'store/records/changes';
import {getRecordKey} from 'store/records/versions';
import {
  addOpening,
  addPhoto,
  addProject,
  listRecords,
  saveRecords,
  saveSet,
} from './surveyData';

const DAY_MS = 24 * 60 * 60 * 1000;
const CALL_NAMES = [
  'takeChanges',
  'readText',
  'writeText',
  'copyToCloud',
  'copyFromCloud',
  'removeFile',
  'signalChange',
];

/**
 * Creates a distinct value for each measurement and photo. A value is required
 * until a user overwrites or deletes it on a device that shows it.
 */
export function createValueTracker() {
  const requiredValues = new Set();
  let lastValue = 100;
  return {
    backups: [],
    createValue(prefix) {
      lastValue += 1;
      const value = prefix ? `${prefix} ${lastValue}` : lastValue;
      requiredValues.add(value);
      return value;
    },
    releaseValues: values =>
      values.forEach(value => requiredValues.delete(value)),
    listRequiredValues: () => [...requiredValues],
  };
}

/** Returns the readings and element widths in a record. */
export function listValues({type, data}) {
  const readings = type === 'conflict' ? data.readings : data;
  const elements =
    (type === 'conflict' ? data.windowSet : data)?.elements ?? [];
  return [
    ...READING_FIELDS.map(field => readings?.[field]),
    ...elements.map(element => element.width),
  ].filter(Boolean);
}

// A photo's width repeats its value, because its file may not have arrived.
const getPhotoContent = ({data}) => `photo ${data.width}`;

/** Runs `edit` and releases the values that it removed from the user's view. */
async function editSeenValues({device, records, tracker}, edit) {
  await edit();
  const remaining = new Map(
    (await listRecords(device)).map(record => [getRecordKey(record), record]),
  );
  for (const record of records) {
    const next = remaining.get(getRecordKey(record));
    const nextValues = next ? listValues(next) : [];
    tracker.releaseValues(
      listValues(record).filter(value => !nextValues.includes(value)),
    );
    if (record.type === 'photo' && !next) {
      tracker.releaseValues([getPhotoContent(record)]);
    }
  }
}

/** Defines a step that edits a randomly chosen record of `type`, if there is one. */
function defineEdit(weight, type, edit) {
  async function run(context) {
    const candidates = context.records.filter(record => record.type === type);
    const record = candidates[context.choice % candidates.length];
    if (record) {
      await editSeenValues(context, () =>
        edit({...context, store: context.device.store, record}),
      );
    }
  }
  return {weight, run};
}

const deleteRecord = ({store, record}) =>
  store.writeChanges(() => createDeletion(store, record.type, record.id));

/** Returns a filter that passes a different half of the transfers for each `seed`. */
function createTransferFilter(seed) {
  let state = seed + 1;
  return () => {
    state = (state * 48271) % 2147483647;
    return state % 4 < 2;
  };
}

async function runFailingPass({device, choice}) {
  const {cloudModule} = device;
  const failure = new Error('Injected failure');
  const name = CALL_NAMES[choice % CALL_NAMES.length];
  const spy = jest.spyOn(cloudModule, name);
  cloudModule.runTransfers();
  spy.mockRejectedValueOnce(failure);
  await device.runPass().catch(error => expect(error).toBe(failure));
  spy.mockRestore();
}

async function importBackup(context) {
  const {device, tracker, choice} = context;
  const backup = tracker.backups[choice % tracker.backups.length];
  if (backup) {
    await editSeenValues(context, () => saveRecords(device, backup));
  }
}

export const STEPS = {
  addProject: {weight: 1, run: ({device}) => addProject(device)},
  renameProject: defineEdit(1, 'project', ({store, record, choice}) =>
    updateProject(store, record.id, {name: `Flat ${choice}`}),
  ),
  changeClearance: defineEdit(2, 'project', ({store, record, choice}) =>
    updateProject(store, record.id, {gapSide: choice % 200}),
  ),
  addOpening: defineEdit(4, 'project', ({device, record, tracker}) =>
    addOpening(device, record.id, {wTop: tracker.createValue()}),
  ),
  measure: defineEdit(14, 'opening', ({store, record, tracker, choice}) =>
    updateOpening(store, record.id, {
      [READING_FIELDS[choice % 7]]: tracker.createValue(),
    }),
  ),
  renameRoom: defineEdit(3, 'opening', ({store, record, choice}) =>
    updateOpening(store, record.id, {room: `Room ${choice}`}),
  ),
  reorder: defineEdit(2, 'project', ({store, record, records}) => {
    const openings = records.filter(
      ({type, projectId}) => type === 'opening' && projectId === record.id,
    );
    return reorderOpenings(
      store,
      record.id,
      openings.map(({id}) => id).reverse(),
    );
  }),
  saveSet: defineEdit(5, 'opening', ({device, record, tracker}) =>
    saveSet(device, record, tracker.createValue()),
  ),
  addPhoto: defineEdit(3, 'opening', ({device, record, tracker}) => {
    const content = tracker.createValue('photo');
    return addPhoto(device, record, {
      content,
      width: Number(content.split(' ')[1]),
    });
  }),
  editCaption: defineEdit(2, 'photo', ({store, record, choice}) =>
    store.writeChanges(() => ({
      changes: [
        createSave(
          'photo',
          {...record.data, caption: `${choice}`},
          record.projectId,
        ),
      ],
    })),
  ),
  deleteProject: defineEdit(2, 'project', deleteRecord),
  deleteOpening: defineEdit(3, 'opening', deleteRecord),
  deleteSet: defineEdit(2, 'windowSet', deleteRecord),
  deletePhoto: defineEdit(1, 'photo', deleteRecord),
  dismissConflict: defineEdit(2, 'conflict', deleteRecord),
  exportBackup: defineEdit(2, 'project', ({record, records, tracker}) => {
    const types = ['project', 'opening', 'windowSet'];
    tracker.backups.push(
      records.filter(
        ({type, projectId}) => projectId === record.id && types.includes(type),
      ),
    );
  }),
  importBackup: {weight: 2, run: importBackup},
  skewClock: {
    weight: 2,
    run: ({device, choice}) =>
      device.clock.advanceTime(((choice % 5) - 2) * DAY_MS),
  },
  setConnection: {
    weight: 3,
    run: ({device, choice}) => device.cloudModule.setOnline(choice % 3 > 0),
  },
  restartApp: {weight: 2, run: ({device}) => device.restartApp()},
  failCall: {weight: 4, run: runFailingPass},
  syncPartly: {
    weight: 14,
    run: ({device, choice}) => device.sync(createTransferFilter(choice)),
  },
  syncFully: {weight: 10, run: ({device}) => device.sync()},
};
