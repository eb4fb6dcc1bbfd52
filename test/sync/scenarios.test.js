import {reorderOpenings} from 'store/openingOrders/commands';
import {updateOpening} from 'store/openings/commands';
import {getOpening, listOpenings} from 'store/openings/queries';
import {deleteProject} from 'store/projects/commands';
import {listProjects} from 'store/projects/queries';
import {listOpeningConflicts} from 'store/sync/conflicts';
import {listDownloadingPaths} from 'store/sync/pendingDownloads';
import {createDevices, syncDevices} from './support/createDevice';
import {createSyncedSurvey} from './support/createSyncedSurvey';
import {
  addAttachment,
  addOpening,
  addPhoto,
  addProject,
  listData,
  readContents,
  readFiles,
  saveSet,
} from './support/surveyData';

const DAY_MS = 24 * 60 * 60 * 1000;

test('every record type and file reaches the other device unchanged', async () => {
  const survey = await createSyncedSurvey();
  const {first, second, projectId, openingId, otherOpeningId} = survey;
  await saveSet(first, survey, 800);
  await addPhoto(first, survey);
  await addAttachment(first, survey);
  await reorderOpenings(first.store, projectId, [otherOpeningId, openingId]);
  const expected = await readContents(first);
  await syncDevices(survey.devices);
  expect(expected.records).toHaveLength(7);
  expect(await readContents(second)).toEqual(expected);
});

test('a deleted project is removed, with its files, from a device that was offline', async () => {
  const survey = await createSyncedSurvey();
  const {devices, first, second} = survey;
  await addPhoto(first, survey);
  await syncDevices(devices);
  second.cloudModule.setOnline(false);
  await deleteProject(first.store, survey.projectId);
  await syncDevices(devices);
  second.cloudModule.setOnline(true);
  await syncDevices(devices);
  for (const device of devices) {
    expect(await readContents(device)).toEqual({records: [], files: {}});
  }
});

test.each([
  [1, 3],
  [0, 2],
])(
  'turning sync on with 2 local projects and %i remote gives %i',
  async (remoteCount, expectedCount) => {
    const {devices} = await createDevices(2);
    const [local, remote] = devices;
    if (remoteCount > 0) {
      await addProject(remote);
    }
    await remote.sync();
    await addProject(local);
    await addProject(local);
    await local.sync();
    expect(await listProjects(local.store)).toHaveLength(expectedCount);
  },
);

test.each([
  ['a day', DAY_MS],
  ['a century', 36500 * DAY_MS],
])(
  'a correction wins over a reading from a clock that is %s ahead',
  async (name, skewMs) => {
    const {devices, first, second, openingId} = await createSyncedSurvey();
    first.clock.advanceTime(skewMs);
    await updateOpening(first.store, openingId, {wMid: 1200});
    await syncDevices(devices);
    await updateOpening(second.store, openingId, {wMid: 1198});
    await syncDevices(devices);
    for (const {store} of devices) {
      expect((await getOpening(store, openingId)).wMid).toBe(1198);
      expect(await listOpeningConflicts(store, openingId)).toEqual([]);
    }
  },
);

test('an edit from Monday that is uploaded on Friday reaches a device that pulled on Thursday', async () => {
  const {first, second, openingId, otherOpeningId} = await createSyncedSurvey();
  await updateOpening(first.store, openingId, {wTop: 1198});
  second.clock.advanceTime(3 * DAY_MS);
  await updateOpening(second.store, otherOpeningId, {wTop: 900});
  await second.sync();
  first.clock.advanceTime(4 * DAY_MS);
  await first.sync();
  await second.sync();
  expect((await getOpening(second.store, openingId)).wTop).toBe(1198);
});

test('a correction and a later offline reorder both survive', async () => {
  const {devices, first, second, projectId, openingId, otherOpeningId} =
    await createSyncedSurvey();
  await updateOpening(first.store, openingId, {wTop: 1198});
  second.clock.advanceTime(1000);
  await reorderOpenings(second.store, projectId, [otherOpeningId, openingId]);
  await syncDevices(devices);
  for (const {store} of devices) {
    expect(await listOpenings(store, projectId)).toMatchObject([
      {id: otherOpeningId},
      {id: openingId, wTop: 1198},
    ]);
  }
});

test('a later offline rename wins, and the corrected width is offered', async () => {
  const {devices, first, second, openingId} = await createSyncedSurvey();
  await updateOpening(first.store, openingId, {wTop: 1198});
  await first.sync();
  second.clock.advanceTime(1000);
  await updateOpening(second.store, openingId, {room: 'Kitchen'});
  await syncDevices(devices);
  for (const {store} of devices) {
    expect(await getOpening(store, openingId)).toMatchObject({
      room: 'Kitchen',
      wTop: 1200,
    });
    expect(await listOpeningConflicts(store, openingId)).toMatchObject([
      {readings: {wTop: 1198}},
    ]);
  }
});

test('25 openings measured offline survive a later deletion in a recovered copy', async () => {
  const {devices, first, second, projectId} = await createSyncedSurvey();
  const widths = Array.from({length: 25}, (value, index) => 600 + index);
  for (const wTop of widths) {
    await addOpening(first, projectId, {wTop});
  }
  second.clock.advanceTime(DAY_MS);
  await deleteProject(second.store, projectId);
  await syncDevices([second, first]);
  for (const {store} of devices) {
    const projects = await listProjects(store);
    expect(projects).toMatchObject([{name: 'Flat 4B', isRecovered: true}]);
    const openings = await listOpenings(store, projects[0].id);
    expect(openings.map(opening => opening.wTop)).toEqual([
      1200,
      1200,
      ...widths,
    ]);
  }
});

test('an opening that arrives before its project is applied later, across a restart', async () => {
  const {devices} = await createDevices(2);
  const [first, second] = devices;
  await addOpening(first, await addProject(first), {wTop: 1200});
  await first.sync();
  await second.sync(name => name.includes('/opening.'));
  expect(await listData(second, 'opening')).toEqual([]);
  await second.restartApp();
  await second.sync();
  expect(await listData(second, 'opening')).toMatchObject([{wTop: 1200}]);
});

test('a photo that arrives before its file is downloading until the file arrives', async () => {
  const survey = await createSyncedSurvey();
  const {first, second} = survey;
  const {filePath} = await addPhoto(first, survey);
  await first.sync();
  expect(await second.sync(name => !name.includes('.photos.'))).toEqual({
    state: 'transferring',
    transferCount: 1,
  });
  expect(await listDownloadingPaths(second.store)).toEqual([filePath]);
  await second.sync();
  expect(await listDownloadingPaths(second.store)).toEqual([]);
  expect(await readFiles(second)).toEqual(await readFiles(first));
});
