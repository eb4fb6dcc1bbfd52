import {updateOpening} from 'store/openings/commands';
import {
  changeProjectStatus,
  deleteProject,
  markProjectShared,
  updateProject,
} from 'store/projects/commands';
import {getProjectOverview} from 'store/projects/contents';
import {getProject, listProjects} from 'store/projects/queries';
import {
  acceptAll,
  createBackupBytes,
  importContent,
} from '../imports/support/fixtures';
import {createDevice, syncDevices} from '../sync/support/createDevice';
import {createSyncedSurvey} from '../sync/support/createSyncedSurvey';
import {listData} from '../sync/support/surveyData';

// Attempts to lose a reading or to change a size through sync and import.

let drive, devices, first, second, projectId, openingId;

beforeEach(async () => {
  ({drive, devices, first, second, projectId, openingId} =
    await createSyncedSurvey());
  second.clock.advanceTime(60_000);
});

const getProjects = () =>
  Promise.all(devices.map(({store}) => getProject(store, projectId)));

const runPasses = () => Promise.all(devices.map(device => device.runPass()));

// Two rounds, so that each device also lists what the later ones upload.
const runTransfers = () =>
  [...devices, ...devices].forEach(device => device.cloudModule.runTransfers());

async function getRevision({store}) {
  return (await getProjectOverview(store, projectId)).contentRevision;
}

describe('a changed clearance', () => {
  beforeEach(() => updateProject(first.store, projectId, {gapSide: 25}));

  test.each([
    [
      'status change',
      store => changeProjectStatus(store, projectId, 'active'),
      {status: 'active'},
    ],
    [
      'share',
      store => markProjectShared(store, projectId, '1/1/1'),
      {sharedRevision: '1/1/1'},
    ],
    [
      'rename',
      store => updateProject(store, projectId, {name: 'Flat 5'}),
      {name: 'Flat 5'},
    ],
  ])('survives a later offline %s', async (_, editProject, values) => {
    await editProject(second.store);

    await syncDevices(devices);

    const expected = {...values, gapSide: 25};
    expect(await getProjects()).toMatchObject([expected, expected]);
  });

  test('loses to a later change of the clearances', async () => {
    await updateProject(second.store, projectId, {gapSide: 5});

    await syncDevices(devices);

    expect(await getProjects()).toMatchObject([{gapSide: 5}, {gapSide: 5}]);
  });

  test('marks a project that was shared without it as changed', async () => {
    await updateProject(second.store, projectId, {name: 'Flat 5'});
    const sharedRevision = await getRevision(second);
    await markProjectShared(second.store, projectId, sharedRevision);

    await syncDevices(devices);

    expect(await getRevision(second)).not.toBe(sharedRevision);
  });

  test('is in the recovered copy after an offline deletion', async () => {
    await deleteProject(second.store, projectId);

    await syncDevices(devices);

    expect(await listData(second, 'project')).toMatchObject([
      {isRecovered: true, gapSide: 25},
    ]);
  });

  test('that both devices merge leaves no recovered copy after a deletion', async () => {
    await changeProjectStatus(second.store, projectId, 'active');
    // The passes push, request the downloads, and merge without uploading.
    await runPasses();
    runTransfers();
    await runPasses();
    runTransfers();
    await runPasses();
    const merged = {gapSide: 25, status: 'active'};
    expect(await getProjects()).toMatchObject([merged, merged]);

    await deleteProject(first.store, projectId);
    await syncDevices(devices);

    expect(await listProjects(second.store)).toEqual([]);
  });
});

test("a project's notes survive a later offline share", async () => {
  await updateProject(first.store, projectId, {notes: 'Oak frames'});
  await markProjectShared(second.store, projectId, '1/1/1');

  await syncDevices(devices);

  const expected = {notes: 'Oak frames'};
  expect(await getProjects()).toMatchObject([expected, expected]);
});

test('an older backup on a new device does not revert a clearance', async () => {
  const backupBytes = await createBackupBytes(first);
  await updateProject(first.store, projectId, {gapSide: 25});
  await first.sync();
  const third = await createDevice(drive);
  third.clock.advanceTime(60_000);

  await importContent(third, backupBytes);
  await syncDevices([...devices, third]);

  expect(await listData(third, 'project')).toMatchObject([{gapSide: 25}]);
});

test('an offline reading reaches a project that was closed meanwhile', async () => {
  await updateOpening(first.store, openingId, {wTop: 1190});
  await changeProjectStatus(second.store, projectId, 'active');
  await changeProjectStatus(second.store, projectId, 'closed');

  await syncDevices(devices);

  const {project, openings} = await getProjectOverview(second.store, projectId);
  expect([project.status, openings[0].wTop]).toEqual(['closed', 1190]);
});

test('Keep both leaves a later reading in the original on every device', async () => {
  const backupBytes = await createBackupBytes(first);
  await updateOpening(first.store, openingId, {wTop: 1190});

  const [copy] = await importContent(second, backupBytes, {
    resolveConflicts: acceptAll,
  });
  await syncDevices(devices);

  const getWidth = async id =>
    (await getProjectOverview(second.store, id)).openings[0].wTop;
  expect(await getWidth(projectId)).toBe(1190);
  expect(await getWidth(copy.projectId)).toBe(1200);
});
