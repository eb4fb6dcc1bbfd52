import {LIMITS} from 'domain/limits';
import {createBackup} from 'exports/createBackup';
import {resolvePath} from 'store/files/paths';
import {getProject} from 'store/projects/queries';
import {saveLogo} from '../faults/support/createSurvey';
import {
  PROJECT,
  createBackupBytes,
  createDevice,
} from '../imports/support/fixtures';
import {unpackZip} from '../imports/support/zipFiles';

const listCachedFiles = ({fileSystem}) =>
  fileSystem.listFilePaths(fileSystem.cacheDirectory);

test('projects with the same name get separate directories', async () => {
  const device = await createDevice([{name: 'A/B'}, {name: 'A/B'}]);

  const files = await unpackZip(await createBackupBytes(device));

  expect(Object.keys(files)).toEqual([
    '001-A-B/project.json',
    '002-A-B/project.json',
  ]);
});

test('the JSON names no logo entry, because a backup holds none', async () => {
  const device = await createDevice([{name: 'A'}]);
  await saveLogo(device.store, device.services);

  const files = await unpackZip(await createBackupBytes(device));

  const {company} = JSON.parse(files['001-A/project.json']);
  expect(company.logoEntryName).toBeNull();
});

test('only the ZIP remains in the cache', async () => {
  const {store, services} = await createDevice([PROJECT]);

  const {path} = await createBackup(store, {services});

  expect(listCachedFiles(services)).toEqual([path]);
});

test('a backup does not change a project', async () => {
  const {store, services, projectIds} = await createDevice([PROJECT]);
  const project = await getProject(store, projectIds[0]);

  await createBackup(store, {services});

  expect(await getProject(store, projectIds[0])).toEqual(project);
});

test('a missing file is reported with its project', async () => {
  const {store, services} = await createDevice([PROJECT]);
  await services.fileSystem.removePath(
    resolvePath(services.fileSystem, 'attachments'),
  );

  const {unavailableFiles} = await createBackup(store, {services});

  expect(unavailableFiles).toMatchObject([
    {projectName: 'Flat 4B', name: 'plan.pdf'},
  ]);
});

test('Cancel leaves no file', async () => {
  const {store, services} = await createDevice([PROJECT]);
  const controller = new AbortController();
  const onProgress = fraction => fraction > 0.5 && controller.abort();

  await expect(
    createBackup(store, {services, signal: controller.signal, onProgress}),
  ).rejects.toMatchObject({code: 'jobCancelled'});

  expect(listCachedFiles(services)).toEqual([]);
});

test('files of more than 4 GB in total are refused', async () => {
  const {store, services} = await createDevice([PROJECT]);
  jest
    .spyOn(services.fileSystem, 'getFileSize')
    .mockResolvedValue(Math.ceil(LIMITS.zipBytes / 3));

  await expect(createBackup(store, {services})).rejects.toMatchObject({
    code: 'zipTooLarge',
  });
});

test('a full disk is named', async () => {
  const {store, services} = await createDevice([PROJECT]);
  services.disk.setFull(true);

  await expect(createBackup(store, {services})).rejects.toMatchObject({
    code: 'exportDiskFull',
  });
});
