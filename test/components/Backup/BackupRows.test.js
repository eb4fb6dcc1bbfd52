import {screen, waitFor} from '@testing-library/react-native';
import {BackupRows} from 'components/Backup/BackupRows';
import {resolvePath} from 'store/files/paths';
import {getProject} from 'store/projects/queries';
import {PROJECT, createDevice} from '../../imports/support/fixtures';
import {renderWithProviders} from '../../support/renderApp';
import {pressControl} from '../../support/userActions';

async function openBackupSheet() {
  const device = await createDevice([PROJECT]);
  await renderWithProviders(<BackupRows />, {services: device.services});
  await pressControl(/^Back up all projects/);
  return device;
}

test('with no projects, the row is disabled and says why', async () => {
  await renderWithProviders(<BackupRows />);

  expect(
    await screen.findByRole('button', {name: /no projects to back up/}),
  ).toBeDisabled();
});

test('a shared backup does not mark a project as shared', async () => {
  const {store, projectIds} = await openBackupSheet();

  await pressControl('Share ZIP');

  await screen.findByText('Backup shared');
  expect(await getProject(store, projectIds[0])).toMatchObject({
    sharedAt: null,
    status: 'draft',
  });
});

test('a cancelled share removes the backup file', async () => {
  const {shareSheet, fileSystem} = (await openBackupSheet()).services;
  shareSheet.queueResult('cancelled');

  await pressControl('Share ZIP');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  await waitFor(() =>
    expect(fileSystem.listFilePaths(fileSystem.cacheDirectory)).toEqual([]),
  );
});

test('an unknown share result asks the user to check', async () => {
  const {services} = await openBackupSheet();
  services.shareSheet.queueResult('unknown');

  await pressControl('Share ZIP');

  expect(
    await screen.findByText('Check that the backup arrived'),
  ).toBeOnTheScreen();
});

test('a file that the backup lacks is named', async () => {
  const {fileSystem} = (await openBackupSheet()).services;
  await fileSystem.removePath(resolvePath(fileSystem, 'attachments'));

  await pressControl('Share ZIP');

  expect(
    await screen.findByText('Flat 4B, Tür: plan.pdf is missing'),
  ).toBeOnTheScreen();
});

test('a full disk is named', async () => {
  const {services} = await openBackupSheet();
  services.disk.setFull(true);

  await pressControl('Share ZIP');

  expect(await screen.findByText(/not enough storage/)).toBeOnTheScreen();
});
