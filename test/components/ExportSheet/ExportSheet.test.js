import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {ExportSheet} from 'components/ExportSheet/ExportSheet';
import {deleteProject} from 'store/projects/commands';
import {getProjectOverview} from 'store/projects/contents';
import {getProject} from 'store/projects/queries';
import {runSync} from 'sync/runSync';
import {createRemoteDevice} from '../../../dev/fakes/sync/createRemoteDevice';
import {
  MEASURED_OPENING,
  SET_OPENING,
  createPhoto,
  setUpProject,
} from '../../exports/support/fixtures';
import {TEST_START_TIME} from '../../support/createTestServices';
import {renderWithProviders} from '../../support/renderApp';
import {pressControl} from '../../support/userActions';

function OpenSheet({projectId}) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ExportSheet
      projectId={projectId}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
    />
  );
}

async function renderSheet({services, projectId}) {
  const {store} = await renderWithProviders(
    <OpenSheet projectId={projectId} />,
    {services},
  );
  await screen.findByText('Export Flat 4B');
  return {
    services,
    removeProject: () => deleteProject(store, projectId),
    readProject: () => getProject(store, projectId),
    readOverview: () => getProjectOverview(store, projectId),
  };
}

const openSheet = async (project, settings) =>
  renderSheet(await setUpProject(project, settings));

async function waitUntilShareEnds({shareSheet}) {
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  await screen.findByRole('button', {name: 'Share PDF', busy: false});
}

async function startStalledConversion({pdfRenderer}) {
  pdfRenderer.queueResult(new Promise(() => {}));
  await pressControl('Share PDF');
  await waitFor(() => expect(pdfRenderer.renderedHtml).toHaveLength(1));
}

// A stalled conversion would otherwise leave its timeout pending.
jest.useFakeTimers();

test('the sheet counts the contents and the openings with warnings', async () => {
  await openSheet({
    openings: [SET_OPENING, {wTop: 900, photos: [createPhoto()]}],
  });

  expect(screen.getByText('2 openings · 1 set · 1 photo')).toBeOnTheScreen();
  expect(screen.getByText('1 opening has warnings')).toBeOnTheScreen();
});

test('the sheet names a missing photo', async () => {
  const project = await setUpProject({
    openings: [{...MEASURED_OPENING, photos: [createPhoto()]}],
  });
  const {fileSystem} = project.services;
  await fileSystem.removePath(`${fileSystem.documentsDirectory}/photos`);

  await renderSheet(project);

  expect(await screen.findByText('W1: photo 1 is missing')).toBeOnTheScreen();
});

test('the chosen format is shared', async () => {
  const {services} = await openSheet({status: 'active'});

  await pressControl('JSON', 'radio');
  await pressControl('Share JSON');

  await screen.findByText('Project shared');
  expect(services.shareSheet.sharedFiles).toMatchObject([
    {mimeType: 'application/json'},
  ]);
});

test('a completed share records its time and the shared revision', async () => {
  const {readOverview} = await openSheet({status: 'closed'});

  await pressControl('Share PDF');

  await screen.findByText('Project shared');
  const {project, contentRevision} = await readOverview();
  expect(project).toMatchObject({
    status: 'closed',
    sharedAt: TEST_START_TIME,
    sharedRevision: contentRevision,
  });
});

test('auto-activate makes a shared Draft Active without a question', async () => {
  const {readProject} = await openSheet({}, {autoActivate: true});

  await pressControl('Share PDF');

  await screen.findByText('Shared and marked as Active');
  expect((await readProject()).status).toBe('active');
});

test.each([
  ['Mark as Active', 'Shared and marked as Active', 'active'],
  ['Keep as Draft', 'Project shared', 'draft'],
])(
  'the answer "%s" to the status question is applied',
  async (answer, toast, status) => {
    const {readProject} = await openSheet();
    await pressControl('Share PDF');

    await pressControl(answer);

    await screen.findByText(toast);
    expect((await readProject()).status).toBe(status);
  },
);

test('a cancelled share changes nothing', async () => {
  const {services, readProject} = await openSheet({}, {autoActivate: true});
  services.shareSheet.queueResult('cancelled');

  await pressControl('Share PDF');

  await waitUntilShareEnds(services);
  expect(await readProject()).toMatchObject({status: 'draft', sharedAt: null});
});

test('a cancelled share removes the file', async () => {
  const {services} = await openSheet();
  const {shareSheet, fileSystem} = services;
  shareSheet.queueResult('cancelled');

  await pressControl('Share PDF');

  await waitUntilShareEnds(services);
  expect(fileSystem.listFilePaths(fileSystem.cacheDirectory)).toEqual([]);
});

test('an unknown result keeps the file, which the receiving app may read late', async () => {
  const {shareSheet, fileSystem} = (await openSheet()).services;
  shareSheet.queueResult('unknown');

  await pressControl('Share PDF');

  await screen.findByText('Was the file sent?');
  expect(fileSystem.listFilePaths(fileSystem.cacheDirectory)).toHaveLength(1);
});

test('an unknown result counts as a share after Yes', async () => {
  const {services, readProject} = await openSheet({}, {autoActivate: true});
  services.shareSheet.queueResult('unknown');
  await pressControl('Share PDF');
  await screen.findByText('Was the file sent?');

  await pressControl('Yes');

  await screen.findByText('Shared and marked as Active');
  expect((await readProject()).sharedAt).toBe(TEST_START_TIME);
});

test('an unknown result changes nothing after No', async () => {
  const {services, readProject} = await openSheet({}, {autoActivate: true});
  services.shareSheet.queueResult('unknown');
  await pressControl('Share PDF');

  await pressControl('No');

  await waitUntilShareEnds(services);
  expect(await readProject()).toMatchObject({status: 'draft', sharedAt: null});
});

test('a double tap on Share gives one conversion', async () => {
  const {services} = await openSheet({status: 'active'});
  const button = screen.getByRole('button', {name: 'Share PDF'});

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Project shared');
  expect(services.pdfRenderer.renderedHtml).toHaveLength(1);
});

test('a renderer that never settles gives a timeout message and keeps the Draft', async () => {
  const {services, readProject} = await openSheet({}, {autoActivate: true});
  await startStalledConversion(services);

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText(/Creating the PDF took too long/)).toBeOnTheScreen();
  expect((await readProject()).status).toBe('draft');
});

test('Cancel ends the export without a share or an error', async () => {
  const {services} = await openSheet();
  await startStalledConversion(services);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await pressControl('Cancel');

  await screen.findByRole('button', {name: 'Share PDF', busy: false});
  expect(services.shareSheet.sharedFiles).toEqual([]);
  expect(screen.queryByText(/cancelled/)).toBeNull();
});

test('closing the sheet cancels the export and lets the screen sleep', async () => {
  const {services} = await openSheet();
  await startStalledConversion(services);
  expect(services.keepAwake.isEnabled).toBe(true);

  await pressControl('Close');

  await waitFor(() => expect(services.keepAwake.isEnabled).toBe(false));
});

test('a full disk gives a message', async () => {
  const {services} = await openSheet();
  services.disk.setFull(true);

  await pressControl('Share PDF');

  expect(await screen.findByText(/not enough storage/)).toBeOnTheScreen();
});

test('a share that cannot be recorded can be retried', async () => {
  const {services, readProject} = await openSheet({status: 'active'});
  services.shareSheet.queueResult('unknown');
  await pressControl('Share PDF');
  await screen.findByText('Was the file sent?');
  services.disk.setFull(true);
  await pressControl('Yes');
  await screen.findByText(/storage is full/);
  services.disk.setFull(false);

  await pressControl('Retry');

  await screen.findByText('Project shared');
  expect((await readProject()).sharedAt).toBe(TEST_START_TIME);
});

test('a project that was deleted during the share offers no Retry', async () => {
  const {services, removeProject} = await openSheet();
  services.shareSheet.queueResult('unknown');
  await pressControl('Share PDF');
  await screen.findByText('Was the file sent?');
  await act(removeProject);

  await pressControl('Yes');

  await screen.findByText(/This was deleted/);
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});

test('an unresolved sync conflict is shown before sharing', async () => {
  const {services, store, projectId} = await setUpProject({
    openings: [MEASURED_OPENING],
  });
  await createRemoteDevice(services).injectReadingConflict();
  await runSync(store, services.syncStore);

  await renderSheet({services, projectId});

  expect(
    await screen.findByText('1 opening has sizes to compare'),
  ).toBeOnTheScreen();
});
