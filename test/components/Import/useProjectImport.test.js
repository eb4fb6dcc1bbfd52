import {screen, waitFor} from '@testing-library/react-native';
import {BackupRows} from 'components/Backup/BackupRows';
import {deleteProject} from 'store/projects/commands';
import {listProjects} from 'store/projects/queries';
import {
  PROJECT,
  createBackupBytes,
  createDevice,
  exportBytes,
} from '../../imports/support/fixtures';
import {pauseNextCall} from '../../support/mediaFixtures';
import {renderWithProviders} from '../../support/renderApp';
import {pressControl} from '../../support/userActions';

const listNames = async store =>
  (await listProjects(store)).map(({name}) => name).sort();
const waitForClose = () =>
  waitFor(() => expect(screen.queryAllByText('picked.zip').length).toBe(0));

async function startImport(content, services) {
  const app = await renderWithProviders(<BackupRows />, {services});
  app.services.documentPicker.queueResult({content, name: 'picked.zip'});
  await pressControl(/^Import project/);
  return app;
}

async function startConflictingImport(projects = [PROJECT]) {
  const device = await createDevice(projects);
  return startImport(await createBackupBytes(device), device.services);
}

test('a JSON file says how many photos and attachments it lacks', async () => {
  await startImport(await exportBytes(await createDevice([PROJECT]), 'json'));

  expect(
    await screen.findByText('2 photos are not in this file'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('1 attachment is not in this file'),
  ).toBeOnTheScreen();
});

test('an existing project is skipped by default', async () => {
  await startConflictingImport();

  await pressControl('Continue');

  expect(await screen.findByText('Skipped')).toBeOnTheScreen();
});

test('Import all keeps both of each project', async () => {
  const {store} = await startConflictingImport([{name: 'A'}, {name: 'B'}]);

  await pressControl('Import all');
  await pressControl('Continue');

  await screen.findByText('2 projects imported');
  expect(await listNames(store)).toEqual([
    'A',
    'A (imported)',
    'B',
    'B (imported)',
  ]);
});

test('a deleted project is restored by default', async () => {
  const device = await createDevice([PROJECT]);
  const content = await createBackupBytes(device);
  await deleteProject(device.store, device.projectIds[0]);
  const {store} = await startImport(content, device.services);

  await screen.findByText('Deleted earlier');
  await pressControl('Continue');

  await screen.findByText('1 project imported');
  expect(await listNames(store)).toEqual(['Flat 4B']);
});

test('closing the question imports nothing and lets the screen lock again', async () => {
  const {store, services} = await startConflictingImport();
  await pressControl('Keep both', 'radio');

  await pressControl('Close');

  await waitForClose();
  expect(await listNames(store)).toEqual(['Flat 4B']);
  expect(services.keepAwake.isEnabled).toBe(false);
});

test('another file can be chosen after a refusal', async () => {
  const {services} = await startImport('label,width');
  await screen.findByText(/holds no Mullion project/);
  services.documentPicker.queueResult({
    content: await createBackupBytes(await createDevice([PROJECT])),
  });

  await pressControl('Choose another file');

  expect(await screen.findByText('1 project imported')).toBeOnTheScreen();
});

test('a picker failure does not name the previous file', async () => {
  const {services} = await startImport('label,width');
  await screen.findByText(/holds no Mullion project/);
  services.documentPicker.queueResult(new Error('The picker failed'));

  await pressControl('Choose another file');

  await screen.findByText(/That did not work/);
  expect(screen.queryByText('picked.zip')).toBeNull();
});

test('Cancel during the import closes the sheet and leaves no file', async () => {
  const {services} = await createDevice();
  const resumeWrite = pauseNextCall(services.fileSystem, 'appendFile');
  await startImport(
    await createBackupBytes(await createDevice([PROJECT])),
    services,
  );
  await waitFor(() =>
    expect(services.fileSystem.appendFile).toHaveBeenCalled(),
  );

  await pressControl('Cancel');
  resumeWrite();

  await waitForClose();
  expect(services.fileSystem.listFilePaths()).toEqual([]);
});
