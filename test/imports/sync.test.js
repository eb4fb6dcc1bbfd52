import {updateOpening} from 'store/openings/commands';
import {listOpenings} from 'store/openings/queries';
import {deleteProject} from 'store/projects/commands';
import {listConflictedOpenings} from 'store/sync/conflicts';
import {createDevices, syncDevices} from '../sync/support/createDevice';
import {
  PROJECT,
  acceptAll,
  createBackupBytes,
  createDevice,
  importContent,
  readStoredProject,
} from './support/fixtures';

let backupBytes, projectId, expectedProject, devices, first, second;

beforeEach(async () => {
  const source = await createDevice([PROJECT]);
  [projectId] = source.projectIds;
  backupBytes = await createBackupBytes(source);
  expectedProject = await readStoredProject(source, projectId);
  ({devices} = await createDevices(2));
  [first, second] = devices;
  await importContent(first, backupBytes);
});

test('an imported project reaches another device with its files', async () => {
  await syncDevices(devices);

  expect(await readStoredProject(second, projectId)).toEqual(expectedProject);
});

test('a restore wins over the synced deletion of the project', async () => {
  await syncDevices(devices);
  await deleteProject(second.store, projectId);
  await syncDevices(devices);

  await importContent(first, backupBytes, {resolveConflicts: acceptAll});
  await syncDevices(devices);

  expect(await readStoredProject(second, projectId)).toEqual(expectedProject);
});

test('two devices that import one backup end with one complete project', async () => {
  await importContent(second, backupBytes);

  await syncDevices(devices);

  expect(await readStoredProject(first, projectId)).toEqual(expectedProject);
  expect(await readStoredProject(second, projectId)).toEqual(expectedProject);
});

test('a reading that only the cloud holds is offered as a conflict, not lost', async () => {
  const [opening] = await listOpenings(first.store, projectId);
  await updateOpening(first.store, opening.id, {wTop: 1300});
  await first.sync();
  second.clock.advanceTime(60_000);

  await importContent(second, backupBytes);
  await syncDevices(devices);

  expect(await listConflictedOpenings(second.store, projectId)).toMatchObject([
    {id: opening.id},
  ]);
});
