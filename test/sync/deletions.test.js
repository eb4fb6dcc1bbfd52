import {deleteOpening, updateOpening} from 'store/openings/commands';
import {listOpenings} from 'store/openings/queries';
import {deleteProject} from 'store/projects/commands';
import {listProjects} from 'store/projects/queries';
import {createDeletion} from 'store/records/changes';
import {listDownloadingPaths} from 'store/sync/pendingDownloads';
import {createDevice, syncDevices} from './support/createDevice';
import {createSyncedSurvey} from './support/createSyncedSurvey';
import {
  addPhoto,
  listData,
  listRecords,
  readContents,
  readFiles,
  saveRecords,
} from './support/surveyData';

async function listWidths(device) {
  return (await listData(device, 'opening'))
    .map(opening => opening.wTop)
    .sort();
}

describe('recovered copies', () => {
  test('an edit that a deletion of its opening never saw becomes a recovered opening', async () => {
    const {devices, first, second, projectId, openingId} =
      await createSyncedSurvey();
    await deleteOpening(first.store, openingId);
    await updateOpening(second.store, openingId, {wTop: 1198});
    await syncDevices(devices);
    expect(await listOpenings(first.store, projectId)).toMatchObject([
      {label: 'W1', wTop: 1198, isRecovered: true},
      {label: 'W2', isRecovered: false},
    ]);
  });

  test('two devices with unseen edits recover one project with both', async () => {
    const {
      devices,
      first,
      second,
      third,
      projectId,
      openingId,
      otherOpeningId,
    } = await createSyncedSurvey(3);
    await deleteProject(first.store, projectId);
    await first.sync();
    await updateOpening(second.store, openingId, {wTop: 1101});
    await updateOpening(third.store, otherOpeningId, {wTop: 1102});
    const isNotUpload = name => !name.startsWith('upload');
    await second.sync(isNotUpload);
    await third.sync(isNotUpload);
    await syncDevices(devices);
    expect(await listProjects(first.store)).toMatchObject([
      {isRecovered: true},
    ]);
    expect(await listWidths(first)).toEqual([1101, 1102]);
    expect(await listRecords(second)).toEqual(await listRecords(third));
  });

  test('a recovered photo has files of its own on every device', async () => {
    const survey = await createSyncedSurvey();
    const {devices, first, second} = survey;
    const original = await addPhoto(second, survey, {content: 'unseen'});
    await deleteProject(first.store, survey.projectId);
    await syncDevices(devices);
    const [copy] = await listData(first, 'photo');
    expect(copy.filePath).not.toBe(original.filePath);
    for (const device of devices) {
      expect(await readFiles(device)).toEqual({
        [copy.filePath]: 'unseen',
        [copy.thumbnailPath]: 'unseen',
      });
    }
  });

  test('a caption that a deletion of its photo never saw keeps the photo', async () => {
    const survey = await createSyncedSurvey();
    const {devices, first, second, projectId} = survey;
    const photo = await addPhoto(first, survey);
    await syncDevices(devices);
    await first.store.writeChanges(() =>
      createDeletion(first.store, 'photo', photo.id),
    );
    await saveRecords(second, [
      {type: 'photo', projectId, data: {...photo, caption: 'Crack'}},
    ]);
    await syncDevices(devices);
    expect(await listData(first, 'photo')).toMatchObject([{caption: 'Crack'}]);
  });

  test('an unseen edit is recovered although the first recovered copy was deleted too', async () => {
    const {devices, first, second, third, projectId, openingId} =
      await createSyncedSurvey(3);
    await deleteProject(first.store, projectId);
    await updateOpening(second.store, openingId, {wTop: 1101});
    await updateOpening(third.store, openingId, {wTop: 1102});
    await syncDevices([first, second]);
    const [copy] = await listProjects(second.store);
    await deleteProject(second.store, copy.id);
    await second.sync();
    await third.sync(name => name.includes(copy.id));
    await syncDevices(devices);
    expect(await listWidths(first)).toEqual([1102, 1200]);
  });

  test('a deleted recovered copy is not re-created on a new device', async () => {
    const {drive, devices, first, second, projectId, openingId} =
      await createSyncedSurvey();
    await deleteProject(first.store, projectId);
    await updateOpening(second.store, openingId, {wTop: 1101});
    await syncDevices([second, first]);
    await deleteProject(first.store, (await listProjects(first.store))[0].id);
    await syncDevices([...devices, await createDevice(drive)]);
    expect(await listRecords(first)).toEqual([]);
  });
});

describe('a project that is imported again after its deletion', () => {
  async function importAfterDeletion() {
    const survey = await createSyncedSurvey();
    const {first, projectId, otherOpeningId} = survey;
    await addPhoto(first, survey);
    await syncDevices(survey.devices);
    const backup = (await listRecords(first)).filter(
      ({id}) => id !== otherOpeningId,
    );
    await deleteProject(first.store, projectId);
    await first.sync();
    await saveRecords(first, backup);
    await first.sync();
    return survey;
  }

  test.each([
    ['all at once', () => true],
    ['tombstone first', name => /\.1\./.test(name)],
    ['tombstone last', name => !/\.1\./.test(name)],
    ['project last', name => !/project\.[\w-]+\.2\./.test(name)],
  ])('is the same on a device that receives it %s', async (order, isEarly) => {
    const {devices, first, second} = await importAfterDeletion();
    const expected = await readContents(first);
    await second.sync(isEarly);
    await syncDevices(devices);
    expect(await readContents(second)).toEqual(expected);
  });
});

test('deleted data leaves iCloud, and only the tombstone stays', async () => {
  const survey = await createSyncedSurvey();
  await addPhoto(survey.first, survey);
  await syncDevices(survey.devices);
  await deleteProject(survey.second.store, survey.projectId);
  await syncDevices(survey.devices);
  expect(survey.drive.listPaths()).toEqual([
    expect.stringContaining(`project.${survey.projectId}.1.`),
  ]);
});

test('absence from iCloud deletes nothing', async () => {
  const {drive, devices, second} = await createSyncedSurvey();
  drive.listPaths().forEach(path => drive.setFile(path, undefined));
  await syncDevices(devices);
  expect(await listWidths(second)).toEqual([1200, 1200]);
});

test('deleting a photo cancels its download', async () => {
  const survey = await createSyncedSurvey();
  const {first, second} = survey;
  await addPhoto(first, survey);
  await first.sync();
  await second.sync(name => name.endsWith('.json'));
  await deleteOpening(second.store, survey.openingId);
  await second.sync();
  expect(await listDownloadingPaths(second.store)).toEqual([]);
  expect(await readFiles(second)).toEqual({});
});
