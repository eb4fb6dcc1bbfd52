import {deleteProject, updateProject} from 'store/projects/commands';
import {listProjects} from 'store/projects/queries';
import {TEST_START_TIME} from '../support/createTestServices';
import {
  PROJECT,
  acceptAll,
  createBackupBytes,
  createDevice,
  exportBytes,
  importContent,
  readFootprint,
  readStoredProject,
} from './support/fixtures';
import {packZip} from './support/zipFiles';

const OTHER_ID = '00000000-0000-4000-8000-000000000001';
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

let device, projectId, backupBytes;

beforeEach(async () => {
  device = await createDevice([PROJECT]);
  [projectId] = device.projectIds;
  backupBytes = await createBackupBytes(device);
});

const listNames = async ({store}) =>
  (await listProjects(store)).map(({name}) => name).sort();
const listVersions = ({store}) =>
  store.query(
    'SELECT updatedAt, deviceId, generation, isPending FROM recordVersions',
  );

test('Skip changes nothing', async () => {
  const footprint = await readFootprint(device);

  const results = await importContent(device, backupBytes);

  expect(results).toMatchObject([{outcome: 'skipped', idUsage: 'existing'}]);
  expect(await readFootprint(device)).toEqual(footprint);
});

test('Keep both leaves the existing project as it is', async () => {
  await updateProject(device.store, projectId, {client: 'Edited later'});
  const existingProject = await readStoredProject(device, projectId);

  await importContent(device, backupBytes, {resolveConflicts: acceptAll});

  expect(await readStoredProject(device, projectId)).toEqual(existingProject);
});

test('Keep both adds a copy that remains after the original is deleted', async () => {
  const serializeWithoutIds = ({openings}) =>
    JSON.stringify(openings).replace(UUID_PATTERN, 'id');
  const original = await readStoredProject(device, projectId);

  const [result] = await importContent(device, backupBytes, {
    resolveConflicts: acceptAll,
  });
  await deleteProject(device.store, projectId);

  const copy = await readStoredProject(device, result.projectId);
  expect(copy.project.name).toBe('Flat 4B (imported)');
  expect(serializeWithoutIds(copy)).toBe(serializeWithoutIds(original));
});

test('the name of a copy stays within the limit', async () => {
  await updateProject(device.store, projectId, {name: '🏠'.repeat(40)});

  const [{name}] = await importContent(
    device,
    await exportBytes(device, 'json'),
    {resolveConflicts: acceptAll},
  );

  expect(name).toBe(`${'🏠'.repeat(34)} (imported)`);
});

test.each([
  ['an opening', opening => opening.id],
  ['a set', opening => opening.windowSet.id],
  ['a set element', opening => opening.windowSet.elements[0].id],
  ['a photo', opening => opening.photos[0].id],
])(
  'a project that shares only the id of %s is a conflict',
  async (_, getId) => {
    const existingProject = await readStoredProject(device, projectId);
    const sharedId = getId(existingProject.openings[0]);
    const json = Buffer.from(await exportBytes(device, 'json'))
      .toString()
      .replace(UUID_PATTERN, id =>
        id === sharedId ? id : device.store.createId(),
      );

    const results = await importContent(device, json, {
      resolveConflicts: acceptAll,
    });

    expect(results).toMatchObject([{outcome: 'imported', idUsage: 'existing'}]);
    expect(await readStoredProject(device, projectId)).toEqual(existingProject);
  },
);

test('only the conflicts of a backup are asked about', async () => {
  const json = Buffer.from(await exportBytes(device, 'json')).toString();
  const newProject = {...JSON.parse(json), openings: []};
  const content = await packZip({
    'old/project.json': JSON.stringify(newProject),
    'new/project.json': JSON.stringify(newProject).replace(projectId, OTHER_ID),
  });
  const resolveConflicts = jest.fn(async () => []);

  const results = await importContent(device, content, {resolveConflicts});

  expect(resolveConflicts).toHaveBeenCalledWith({
    conflicts: [expect.objectContaining({index: 0})],
    newCount: 1,
  });
  expect(results).toMatchObject([
    {outcome: 'skipped'},
    {outcome: 'imported', projectId: OTHER_ID},
  ]);
});

test('a project that arrives during the import is not overwritten', async () => {
  const target = await createDevice();

  await Promise.all([
    importContent(target, backupBytes),
    importContent(target, backupBytes),
  ]);

  expect(await listNames(target)).toEqual(['Flat 4B', 'Flat 4B (imported)']);
});

test('a deleted project stays deleted after Skip', async () => {
  await deleteProject(device.store, projectId);

  const results = await importContent(device, backupBytes);

  expect(results).toMatchObject([{outcome: 'skipped', idUsage: 'deleted'}]);
});

test('a deleted project is restored under its ids, in a generation after its tombstones', async () => {
  const original = await readStoredProject(device, projectId);
  await deleteProject(device.store, projectId);

  await importContent(device, backupBytes, {resolveConflicts: acceptAll});

  expect(await readStoredProject(device, projectId)).toEqual(original);
  expect(await listVersions(device)).toMatchObject(
    Array(7).fill({generation: 2}),
  );
});

test('each imported record is a new edit of this device, pending for sync', async () => {
  const target = await createDevice();
  target.services.clock.advanceTime(5000);

  await importContent(target, backupBytes);

  expect(await listVersions(target)).toMatchObject(
    Array(7).fill({
      updatedAt: TEST_START_TIME + 5000,
      deviceId: target.store.deviceId,
      isPending: 1,
    }),
  );
});
