import {duplicateOpening} from 'store/openings/commands';
import {addPhoto} from 'store/photos/commands';
import {listPhotos} from 'store/photos/queries';
import {getProjectOverview} from 'store/projects/contents';
import {createSave} from 'store/records/changes';
import {saveWindowSet} from 'store/windowSets/commands';
import {parseRecord} from 'sync/recordFormat';
import {runSync} from 'sync/runSync';
import {
  PROJECT,
  createBackupBytes,
  createDevice,
  exportBytes,
  importContent,
} from '../imports/support/fixtures';
import {createPhotoSeed} from '../support/mediaFixtures';
import {pickPhotos} from './support/createSurvey';

// The limits on the paths that the tests of the editors and schemas do not take.

const ELEMENT = {kind: 'fixed', width: 400, height: 1400};
const createList = (length, createItem) => Array.from({length}, createItem);

const TEXT_LIMITS = [
  ['project', 'name', 80],
  ['project', 'client', 200],
  ['project', 'site', 200],
  ['project', 'notes', 5000],
  ['opening', 'label', 40],
  ['opening', 'room', 200],
  ['opening', 'floor', 200],
  ['opening', 'notes', 5000],
  ['windowSet', 'name', 200],
  ['photo', 'caption', 200],
  ['attachment', 'name', 200],
];

describe('a project with 2,000 openings', () => {
  let device, projectId, openings;
  const refusal = {code: 'tooManyOpenings', params: {limit: 2000}};

  beforeAll(async () => {
    device = await createDevice([
      {name: 'Tower', openings: createList(2000, () => ({}))},
    ]);
    [projectId] = device.projectIds;
    ({openings} = await getProjectOverview(device.store, projectId));
  });

  test('refuses a duplicate', async () => {
    await expect(
      duplicateOpening(device.store, openings[0].id),
    ).rejects.toMatchObject(refusal);
  });

  test('refuses a set with a new opening', async () => {
    await expect(
      saveWindowSet(device.store, {
        projectId,
        newOpening: {label: 'B1', type: 'window'},
        values: {name: 'Set', elements: [ELEMENT]},
      }),
    ).rejects.toMatchObject(refusal);
  });

  test('is imported from its export after sync has added one more', async () => {
    const {store} = device;
    const opening = {...openings[0], id: store.createId()};
    await store.writeChanges(() => ({
      changes: [createSave('opening', opening, projectId)],
    }));

    const results = await importContent(
      await createDevice(),
      await exportBytes(device, 'json'),
    );

    expect(results).toMatchObject([{outcome: 'imported', openingCount: 2001}]);
  });
});

describe('an opening that sync has filled with 101 photos', () => {
  let device, openingId;

  beforeAll(async () => {
    device = await createDevice([
      {name: 'Hall', openings: [{photos: createList(101, createPhotoSeed)}]},
    ]);
    const [projectId] = device.projectIds;
    const {openings} = await getProjectOverview(device.store, projectId);
    openingId = openings[0].id;
  });

  test('refuses another photo', async () => {
    const {store, services} = device;
    const [{path: sourcePath}] = await pickPhotos(services);

    await expect(
      addPhoto(store, {...services, openingId, sourcePath}),
    ).rejects.toMatchObject({code: 'tooManyPhotos', params: {limit: 100}});
  });

  test('is restored from a backup', async () => {
    const target = await createDevice();

    await importContent(target, await createBackupBytes(device));

    expect(await listPhotos(target.store, openingId)).toHaveLength(101);
  });
});

test('the store refuses a set of 21 elements', async () => {
  const {store, projectIds} = await createDevice([{name: 'Flat 4B'}]);

  await expect(
    saveWindowSet(store, {
      projectId: projectIds[0],
      newOpening: {label: 'B1', type: 'window'},
      values: {name: 'Set', elements: createList(21, () => ELEMENT)},
    }),
  ).rejects.toThrow('tooManyElements');
});

describe('sync', () => {
  let store, pushedRecords;

  beforeAll(async () => {
    const device = await createDevice([PROJECT]);
    const {syncStore} = device.services;
    ({store} = device);
    const pushSpy = jest.spyOn(syncStore, 'pushRecords');
    await runSync(store, syncStore);
    [[pushedRecords]] = pushSpy.mock.calls;
  });

  function isAccepted(type, values) {
    const record = pushedRecords.find(pushed => pushed.type === type);
    const data = {...record.data, ...values};
    return 'record' in parseRecord({...record, source: 'file', data});
  }

  test.each(TEXT_LIMITS)(
    'limits %s.%s to %i characters',
    (type, field, limit) => {
      expect(isAccepted(type, {[field]: 'x'.repeat(limit)})).toBe(true);
      expect(isAccepted(type, {[field]: 'x'.repeat(limit + 1)})).toBe(false);
    },
  );

  test.each([
    ['opening', 'wTop', 10_000],
    ['project', 'gapSide', 200],
    ['attachment', 'size', 50 * 1024 * 1024],
    // An export cannot write a later time.
    ['project', 'createdAt', Date.UTC(9999, 0, 1)],
  ])('limits %s.%s to %i', (type, field, limit) => {
    expect(isAccepted(type, {[field]: limit})).toBe(true);
    expect(isAccepted(type, {[field]: limit + 1})).toBe(false);
  });

  test('limits a set to 20 elements', () => {
    const createElements = count =>
      createList(count, () => ({...ELEMENT, id: store.createId()}));

    expect(isAccepted('windowSet', {elements: createElements(20)})).toBe(true);
    expect(isAccepted('windowSet', {elements: createElements(21)})).toBe(false);
  });
});

describe('an import', () => {
  let jsonText;

  beforeAll(async () => {
    const bytes = await exportBytes(await createDevice([PROJECT]), 'json');
    jsonText = Buffer.from(bytes).toString();
  });

  async function getOutcome(type, values) {
    const json = JSON.parse(jsonText);
    const [opening] = json.openings;
    const recordsByType = {
      project: json.project,
      opening,
      windowSet: opening.windowSet,
      photo: opening.photos[0],
      attachment: opening.attachments[0],
    };
    Object.assign(recordsByType[type], values);
    const target = await createDevice();
    const [{outcome}] = await importContent(target, JSON.stringify(json));
    return outcome;
  }

  test.each(TEXT_LIMITS)(
    'limits %s.%s to %i characters',
    async (type, field, limit) => {
      const importText = length =>
        getOutcome(type, {[field]: 'x'.repeat(length)});

      expect(await importText(limit)).toBe('imported');
      expect(await importText(limit + 1)).toBe('failed');
    },
  );
});
