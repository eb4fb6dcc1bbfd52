import fc from 'fast-check';
import {resolvePath} from 'store/files/paths';
import {reorderOpenings} from 'store/openingOrders/commands';
import {listOpenings} from 'store/openings/queries';
import {listPhotos} from 'store/photos/queries';
import {markProjectShared} from 'store/projects/commands';
import {readJpegSize} from '../support/testJpeg';
import {arbitraryProject} from './support/arbitraryProject';
import {
  PROJECT,
  createBackupBytes,
  createDevice,
  exportBytes,
  importContent,
  readStoredProject,
} from './support/fixtures';

// Sets the fields that only the app writes.
async function applyHistory({store, projectIds}, {isShared, isRecovered}) {
  if (isShared) {
    await markProjectShared(store, projectIds[0], 'revision');
  }
  await store.query(
    'UPDATE projects SET isRecovered = ?, createdAt = createdAt / 2',
    [Number(isRecovered)],
  );
  await store.query('UPDATE openings SET isRecovered = ?', [
    Number(isRecovered),
  ]);
}

test('a backup restores every stored field and byte of every project', async () => {
  const property = fc.asyncProperty(
    fc.array(arbitraryProject, {minLength: 1, maxLength: 3}),
    fc.record({isShared: fc.boolean(), isRecovered: fc.boolean()}),
    async (projects, history) => {
      const source = await createDevice(projects);
      await applyHistory(source, history);
      const target = await createDevice();

      await importContent(target, await createBackupBytes(source));

      for (const projectId of source.projectIds) {
        expect(await readStoredProject(target, projectId)).toEqual(
          await readStoredProject(source, projectId),
        );
      }
    },
  );
  await fc.assert(property, {seed: 7, numRuns: 15});
});

test('a project ZIP restores the project, and not the entries of its XLSX', async () => {
  const source = await createDevice([PROJECT]);
  const [projectId] = source.projectIds;
  const target = await createDevice();

  const results = await importContent(target, await exportBytes(source, 'zip'));

  expect(results).toMatchObject([
    {
      outcome: 'imported',
      projectId,
      openingCount: 2,
      photoCount: 2,
      attachmentCount: 1,
    },
  ]);
  expect(await readStoredProject(target, projectId)).toEqual(
    await readStoredProject(source, projectId),
  );
});

test('reordered openings keep their order', async () => {
  const source = await createDevice([PROJECT]);
  const [projectId] = source.projectIds;
  const openings = await listOpenings(source.store, projectId);
  await reorderOpenings(
    source.store,
    projectId,
    openings.map(({id}) => id).reverse(),
  );
  const target = await createDevice();

  await importContent(target, await exportBytes(source, 'json'));

  expect(await listOpenings(target.store, projectId)).toMatchObject([
    {label: 'W2'},
    {label: 'Tür'},
  ]);
});

test('each photo gets a thumbnail', async () => {
  const source = await createDevice([PROJECT]);
  const {store, services} = await createDevice();

  await importContent({store, services}, await createBackupBytes(source));

  const [opening] = await listOpenings(store, source.projectIds[0]);
  const [{thumbnailPath}] = await listPhotos(store, opening.id);
  const {fileSystem} = services;
  expect(
    readJpegSize(fileSystem.readBytes(resolvePath(fileSystem, thumbnailPath))),
  ).toEqual({width: 320, height: 240});
});

test('a JSON file imports the measurements and counts the files that it lacks', async () => {
  const source = await createDevice([PROJECT]);
  const target = await createDevice();

  const [result] = await importContent(
    target,
    await exportBytes(source, 'json'),
  );

  expect(result).toMatchObject({absentPhotoCount: 2, absentAttachmentCount: 1});
  expect(
    (await readStoredProject(target, result.projectId)).openings[0],
  ).toMatchObject({
    wTop: 1200,
    photos: [],
    attachments: [],
  });
});

test('a file that was missing at export is counted and left out', async () => {
  const source = await createDevice([PROJECT]);
  const {fileSystem} = source.services;
  await fileSystem.removePath(resolvePath(fileSystem, 'attachments'));

  const results = await importContent(
    await createDevice(),
    await createBackupBytes(source),
  );

  expect(results).toMatchObject([
    {outcome: 'imported', photoCount: 2, absentAttachmentCount: 1},
  ]);
});
