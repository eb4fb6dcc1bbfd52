import {createCloudEntry, getRecordSuffix} from 'services/syncStore/cloudPaths';
import {createPhotoPaths} from 'store/files/paths';
import {updateOpening} from 'store/openings/commands';
import {getOpening} from 'store/openings/queries';
import {countSkippedRecords} from 'store/sync/skippedRecords';
import {encodeUtf8} from '../../dev/fakes/encoding';
import {syncDevices} from './support/createDevice';
import {createSyncedSurvey} from './support/createSyncedSurvey';
import {addProject, listData, listRecords, saveSet} from './support/surveyData';

const PHOTO_ID = '5f0c1a52-7c3e-4b8a-9d21-0a6e4f3b7c10';
const VERSION = {
  generation: 0,
  updatedAt: Date.UTC(2027, 0, 1),
  deviceId: 'other',
  basedOn: {},
};

function createPhotoRecord({projectId, openingId}, dataValues) {
  const data = {
    id: PHOTO_ID,
    openingId,
    ...createPhotoPaths(PHOTO_ID),
    width: 8,
    height: 6,
    createdAt: 1,
    ...dataValues,
  };
  return {
    format: 1,
    type: 'photo',
    id: PHOTO_ID,
    projectId,
    openingId,
    version: VERSION,
    parentGeneration: 0,
    descendants: [],
    data,
  };
}

function uploadText(drive, text) {
  const header = {type: 'photo', id: PHOTO_ID, version: VERSION};
  const {path} = createCloudEntry('other', header, getRecordSuffix(text));
  drive.setFile(path, encodeUtf8(text));
}

const uploadRecord = (drive, record) =>
  uploadText(drive, JSON.stringify(record));

test('the record that the cases below damage is itself accepted', async () => {
  const survey = await createSyncedSurvey();
  uploadRecord(survey.drive, createPhotoRecord(survey));
  await survey.second.sync();
  expect(await listData(survey.second, 'photo')).toHaveLength(1);
});

describe.each([
  ['text that is not JSON', () => '{"format": 1, "ty'],
  ['JSON that is not an object', () => 'null'],
  [
    'a path outside the directories',
    survey => createPhotoRecord(survey, {filePath: 'photos/../mullion.sqlite'}),
  ],
  [
    'an absolute path',
    survey => createPhotoRecord(survey, {thumbnailPath: '/thumbnails/one.jpg'}),
  ],
  ['a value out of range', survey => createPhotoRecord(survey, {width: -1})],
  [
    'data with another id',
    survey => createPhotoRecord(survey, {id: survey.projectId}),
  ],
  [
    'an unknown type',
    survey => ({...createPhotoRecord(survey), type: 'settings'}),
  ],
  [
    'a live version without data',
    survey => ({...createPhotoRecord(survey), data: null}),
  ],
  [
    'a project that its opening is not in',
    survey => ({...createPhotoRecord(survey), projectId: PHOTO_ID}),
  ],
  [
    'a timestamp beyond any date',
    survey => ({
      ...createPhotoRecord(survey),
      version: {...VERSION, updatedAt: 9e15},
    }),
  ],
  [
    'a tombstone that lists a record outside its subtree',
    ({projectId, openingId}) => {
      const version = {...VERSION, generation: 1};
      const descendants = [
        {type: 'project', id: projectId, projectId, openingId: null, version},
      ];
      return {
        ...createPhotoRecord({projectId, openingId}),
        version,
        data: null,
        descendants,
      };
    },
  ],
])('%s', (name, createContent) => {
  test('is skipped and reported, and blocks nothing else', async () => {
    const survey = await createSyncedSurvey();
    const {drive, first, second, openingId} = survey;
    await updateOpening(first.store, openingId, {wTop: 1198});
    const expected = await listRecords(first);
    const content = createContent(survey);
    uploadText(
      drive,
      typeof content === 'string' ? content : JSON.stringify(content),
    );
    await first.sync();
    expect(await second.sync()).toEqual({state: 'upToDate'});
    expect(await listRecords(second)).toEqual(expected);
    expect(await countSkippedRecords(second.store)).toEqual({
      corrupt: 1,
      newerFormat: 0,
    });
  });
});

test('a record from a newer format is reported as such', async () => {
  const survey = await createSyncedSurvey();
  uploadRecord(survey.drive, {...createPhotoRecord(survey), format: 2});
  await survey.second.sync();
  expect(await countSkippedRecords(survey.second.store)).toEqual({
    corrupt: 0,
    newerFormat: 1,
  });
});

test('a record that breaks a constraint is skipped, and the rest of its batch is applied', async () => {
  const survey = await createSyncedSurvey();
  const {drive, devices, first, second, projectId, otherOpeningId} = survey;
  await saveSet(first, survey, 800);
  await syncDevices(devices);
  const [{id, data, version}] = (await listRecords(first)).filter(
    ({type}) => type === 'windowSet',
  );
  uploadRecord(drive, {
    ...createPhotoRecord({projectId, openingId: otherOpeningId}),
    type: 'windowSet',
    id: otherOpeningId,
    version,
    data: {...data, openingId: otherOpeningId},
  });
  await saveSet(first, survey, 900);
  await syncDevices(devices);
  expect(await listData(second, 'windowSet')).toMatchObject([
    {openingId: id, elements: [{width: 900}]},
  ]);
  expect((await countSkippedRecords(second.store)).corrupt).toBe(1);
});

test('an opening cannot be moved to another project', async () => {
  const {drive, second, projectId, openingId} = await createSyncedSurvey();
  const otherProjectId = await addProject(second);
  uploadRecord(drive, {
    ...createPhotoRecord({projectId: otherProjectId, openingId}),
    type: 'opening',
    id: openingId,
    data: {
      ...(await getOpening(second.store, openingId)),
      projectId: otherProjectId,
    },
  });
  await second.sync();
  expect((await getOpening(second.store, openingId)).projectId).toBe(projectId);
});

test('a file that was delivered in part is applied once it is whole', async () => {
  const {drive, first, second, openingId} = await createSyncedSurvey();
  await updateOpening(first.store, openingId, {wTop: 1198});
  await first.sync();
  const path = drive.listPaths().find(name => name.includes(openingId));
  const bytes = drive.findFile(path);
  drive.setFile(path, bytes.slice(0, 100));
  await second.sync();
  expect((await countSkippedRecords(second.store)).corrupt).toBe(1);
  drive.setFile(path, bytes);
  await second.sync();
  expect((await getOpening(second.store, openingId)).wTop).toBe(1198);
  expect((await countSkippedRecords(second.store)).corrupt).toBe(0);
});
